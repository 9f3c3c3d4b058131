import dayjs from 'dayjs';
import { Pressable, StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import { colors } from '../../../theme/colors';
import { radii, sizes } from '../../../theme/layout';

export default function CalendarDay({
  date,
  isDisabled,
  isSelected,
  isExecutionDate,
  isDueDate,
  hasClearing,
  onPress,
}) {
  const day = dayjs(date);
  const labelParts = [
    day.format('D [de] MMMM, dddd'),
    isDueDate && 'vencimento',
    !hasClearing && 'não é dia útil',
  ];
  const isEmphasised = isSelected || (hasClearing && !isDisabled);

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.day,
        (pressed || isExecutionDate) && styles.outlined,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <AppText
        variant={isEmphasised ? 'barTitle' : 'input'}
        color={isEmphasised ? 'text' : 'textSecondary'}
      >
        {day.date()}
      </AppText>
      {isDueDate && (
        <AppText variant="tab" color={isSelected ? 'text' : 'accentText'}>
          vence
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  outlined: { borderColor: colors.accentPressed, backgroundColor: colors.accentTint },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: 0.35 },
});
