import { StyleSheet } from 'react-native';

import { colors } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import { textVariants } from '../theme/typography';

/** Shared by TextField, SearchField and SelectField. */
export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentPressed, boxShadow: `0 0 0 1px ${colors.accentPressed}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  readOnly: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  // The box shows the focus, so the input draws no outline of its own.
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.md },
});
