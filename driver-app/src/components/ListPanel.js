import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/layout';
import Divider from './Divider';
import Panel from './Panel';

export default function ListPanel({ style, children, ...panelProps }) {
  return (
    <Panel style={[styles.panel, style]} {...panelProps}>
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
