import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/layout';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import AppText from './AppText';
import IconButton from './IconButton';

const leadingButtons = {
  back: { icon: ArrowLeft, label: 'Voltar' },
  close: { icon: X, label: 'Fechar' },
};

export default function ScreenHeader({
  title,
  subtitle,
  isLarge = false,
  leading = isLarge ? 'none' : 'back',
  onLeadingPress,
  trailing,
}) {
  const navigation = useContext(NavigationContext);
  const { isLargeText, isShort } = useLayoutMetrics();
  const leadingButton = leadingButtons[leading];

  return (
    <View
      style={[
        styles.header,
        isLarge && styles.large,
        Boolean(subtitle) && !isShort && styles.withSubtitle,
      ]}
    >
      {leadingButton && (
        <IconButton {...leadingButton} onPress={onLeadingPress ?? (() => navigation.goBack())} />
      )}
      <View style={[styles.titles, !leadingButton && styles.titlesAtGutter]}>
        {title ? (
          <AppText variant={isLarge ? 'title' : 'barTitle'} role="heading" numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="detail" numberOfLines={isLargeText ? 1 : 2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // An IconButton has 12 of padding, so its glyph lines up with the 20 gutter.
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: 64, flexWrap: 'wrap', alignContent: 'center' },
  withSubtitle: { paddingVertical: 10 },
  titles: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.xxs, paddingRight: spacing.md },
  titlesAtGutter: { paddingLeft: spacing.md },
  trailing: { flexDirection: 'row', alignItems: 'center' },
});
