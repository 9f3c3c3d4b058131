import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/layout';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import AppText from './AppText';
import IconTile from './IconTile';

/** A list row. Where width is scarce, `value` and `tag` move under the title, untruncated. */
export default function ListItem({
  icon,
  tone,
  leading,
  overline,
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  titleLineCount = 2,
  subtitle,
  value,
  valueColor,
  tag,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !value && !tag && !trailing,
  isDisabled = false,
  ...accessibilityProps
}) {
  const { isNarrow, isLargeText } = useLayoutMetrics();
  const summary =
    value || tag ? (
      <View style={isNarrow ? styles.summaryBelow : styles.summaryBeside}>
        {value ? (
          <AppText variant="value" color={valueColor}>
            {value}
          </AppText>
        ) : null}
        {tag ? <View style={styles.tag}>{tag}</View> : null}
      </View>
    ) : null;

  const content = (
    <>
      {leading}
      {icon && !isLargeText ? <IconTile icon={icon} tone={tone} /> : null}
      <View style={styles.texts}>
        {overline ? <AppText variant="detail">{overline}</AppText> : null}
        <AppText
          variant={titleVariant}
          color={titleColor}
          numberOfLines={isLargeText ? titleLineCount * 2 : titleLineCount}
        >
          {title}
        </AppText>
        {subtitle ? <AppText variant="detail">{subtitle}</AppText> : null}
        {isNarrow && summary}
      </View>
      {!isNarrow && summary}
      {trailing}
      {hasChevron && (
        <ChevronRight
          size={20}
          color={colors.text}
          style={isNarrow ? styles.narrowChevron : undefined}
        />
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, (pressed || isDisabled) && styles.dimmed]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  narrowChevron: { marginHorizontal: -6 },
  dimmed: { opacity: 0.5 },
  texts: { flex: 1 },
  summaryBeside: { maxWidth: '55%', alignItems: 'flex-end', gap: spacing.xxs },
  summaryBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xxs,
  },
  tag: { maxWidth: '100%' },
});
