import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';

import { colors } from '../theme/colors';
import { getMaxFontScale } from '../theme/typography';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import { fieldStyles } from './fieldStyles';
import IconButton from './IconButton';

const MAX_QUERY_LENGTH = 80;

export default function SearchField({ value, onChangeText, placeholder, ...inputProps }) {
  const { isLargeText } = useLayoutMetrics();
  return (
    <View style={fieldStyles.box}>
      {!isLargeText && <Search size={20} color={colors.textSecondary} />}
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentPressed}
        maxFontSizeMultiplier={getMaxFontScale('input')}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        style={fieldStyles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon={X}
          label="Limpar busca"
          onPress={() => onChangeText('')}
          style={fieldStyles.trailing}
        />
      ) : null}
    </View>
  );
}
