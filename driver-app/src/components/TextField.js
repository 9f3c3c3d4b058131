import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { colors } from '../theme/colors';
import { getMaxFontScale } from '../theme/typography';
import AppText from './AppText';
import FieldError from './FieldError';
import { fieldStyles } from './fieldStyles';

// An iOS number pad has no return key. React Native adds a button for it, labelled in English.
const ENTER_KEY_LABELS = { done: 'Pronto', next: 'Seguinte', send: 'Enviar' };

/** `mask` formats the text before `onChangeText` receives it. */
export default function TextField({
  label,
  onChangeText,
  onFocus,
  onBlur,
  mask,
  error,
  hint,
  suffix,
  trailing,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[fieldStyles.field, style]}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          inputProps.editable === false && fieldStyles.readOnly,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          maxFontSizeMultiplier={getMaxFontScale('input')}
          placeholderTextColor={colors.inputBorder}
          cursorColor={colors.accentPressed}
          inputAccessoryViewButtonLabel={ENTER_KEY_LABELS[inputProps.enterKeyHint]}
          onChangeText={(text) => onChangeText(mask ? mask(text) : text)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[fieldStyles.input, inputProps.multiline && fieldStyles.multiline]}
          {...inputProps}
        />
        {suffix ? <AppText color="textSecondary">{suffix}</AppText> : null}
        {trailing ? <View style={fieldStyles.trailing}>{trailing}</View> : null}
      </View>
      <FieldError message={error} />
      {hint && !error ? <AppText variant="detail">{hint}</AppText> : null}
    </View>
  );
}
