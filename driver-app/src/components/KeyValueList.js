import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import AppText from './AppText';
import Divider from './Divider';

/** Falsy `items` are skipped. A value that does not fit beside its label wraps under it. */
export default function KeyValueList({ items }) {
  const { isLargeText } = useLayoutMetrics();
  return (
    <View style={styles.list}>
      {items.filter(Boolean).map(({ label, value, detail, valueColor, isCode }, index) => (
        <Fragment key={`${index}-${label}`}>
          {index > 0 && <Divider isDashed />}
          <View accessible style={styles.row}>
            <AppText variant="term" color="textSecondary">
              {label}
            </AppText>
            <AppText variant={isCode ? 'code' : 'value'} color={valueColor} selectable={isCode}>
              {value}
            </AppText>
            {detail ? (
              <AppText
                variant="detail"
                align={isLargeText ? 'left' : 'right'}
                style={styles.detail}
              >
                {detail}
              </AppText>
            ) : null}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xxs,
    paddingVertical: 10,
  },
  detail: { width: '100%' },
});
