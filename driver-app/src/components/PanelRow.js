import { StyleSheet } from 'react-native';

import Divider from './Divider';
import Panel from './Panel';

/** One row of a virtualised list. Consecutive rows look like a single ListPanel. */
export default function PanelRow({ isFirst, isLast, children }) {
  return (
    <Panel style={[styles.row, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingVertical: 0 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
