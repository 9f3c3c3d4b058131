import BottomSheet from './BottomSheet';
import OptionCards from './OptionCards';

export default function SelectSheet({ isVisible, title, options, value, onChange, onClose }) {
  function selectOption(selectedValue) {
    onChange(selectedValue);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <OptionCards
        isVertical
        label={title}
        options={options}
        value={value}
        onChange={selectOption}
      />
    </BottomSheet>
  );
}
