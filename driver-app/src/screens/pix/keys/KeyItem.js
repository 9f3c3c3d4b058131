import ListItem from '../../../components/ListItem';
import { KEY_TYPES } from './keyTypes';

// A key is read out or copied by hand, so the longest one (77 characters) must not be truncated.
const MAX_LINE_COUNT = 6;

export default function KeyItem({ pixKey, ...listItemProps }) {
  const { icon, label } = KEY_TYPES[pixKey.keyType];
  return (
    <ListItem
      icon={icon}
      overline={label}
      title={pixKey.displayValue}
      titleLineCount={MAX_LINE_COUNT}
      {...listItemProps}
    />
  );
}
