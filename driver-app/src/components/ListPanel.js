import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/layout';
import Divider from './Divider';
import Panel from './Panel';

export default function ListPanel({ children, ...panelProps }) {
  return (
    <Panel style={styles.panel} {...panelProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: spacing.xxs },
});
