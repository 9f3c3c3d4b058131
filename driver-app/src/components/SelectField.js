import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import AppText from './AppText';
import FieldError from './FieldError';
import { fieldStyles } from './fieldStyles';
import SelectSheet from './SelectSheet';

export default function SelectField({
  label,
  options,
  value,
  onChange,
  placeholder = 'Escolher',
  error,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <View style={fieldStyles.field}>
      <AppText variant="label">{label}</AppText>
      <Pressable
        role="button"
        aria-label={`${label}: ${selectedLabel ?? placeholder}`}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [
          fieldStyles.box,
          pressed && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <AppText
          variant="input"
          color={selectedLabel ? 'text' : 'textSecondary'}
          style={styles.value}
        >
          {selectedLabel ?? placeholder}
        </AppText>
        <ChevronDown size={20} color={colors.text} />
      </Pressable>
      <FieldError message={error} />
      <SelectSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
