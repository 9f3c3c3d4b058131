import BottomSheet from '../../../components/BottomSheet';
import ListItem from '../../../components/ListItem';
import ListPanel from '../../../components/ListPanel';
import { maskCpf, maskPhone } from '../../../utils/masks';
import { KEY_TYPES } from '../keys/keyTypes';

const MASKS_BY_KEY_TYPE = { cpf: maskCpf, phone: maskPhone };

/** Asks the type of `digits` that are valid both as a CPF and as a mobile number. */
export default function KeyTypeSheet({ digits, onSelect, onClose }) {
  return (
    <BottomSheet
      isVisible
      title="É CPF ou celular?"
      subtitle="Estes números servem para os dois, e cada um pode ser de uma pessoa diferente."
      onClose={onClose}
    >
      <ListPanel>
        {Object.entries(MASKS_BY_KEY_TYPE).map(([keyType, maskKey]) => (
          <ListItem
            key={keyType}
            icon={KEY_TYPES[keyType].icon}
            overline={KEY_TYPES[keyType].label}
            title={maskKey(digits)}
            onPress={() => onSelect(keyType)}
          />
        ))}
      </ListPanel>
    </BottomSheet>
  );
}
