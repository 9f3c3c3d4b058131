import { StyleSheet, View } from 'react-native';

import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import Divider from '../../components/Divider';
import KeyValueList from '../../components/KeyValueList';
import Logo from '../../components/Logo';
import Panel from '../../components/Panel';
import QrCode from '../../components/QrCode';
import Tag from '../../components/Tag';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { formatDateTime } from '../../utils/dates';
import { groupCharacters } from '../../utils/masks';
import { buildReceiptRows } from './receiptRows';
import { getStatusTag, isSettled } from './receiptStatus';

const QR_CODE_SIZE = 92;

function Verification({ receipt: { verificationUrl, verificationCode } }) {
  const { isLargeText } = useLayoutMetrics();
  return (
    <View style={[styles.verification, !isLargeText && styles.row]}>
      <QrCode value={verificationUrl} size={QR_CODE_SIZE} label="QR para conferir o comprovante" />
      <View style={styles.verificationTexts}>
        <AppText variant="detail">Confira este comprovante</AppText>
        <AppText variant="code" selectable>
          {groupCharacters(verificationCode)}
        </AppText>
      </View>
    </View>
  );
}

/** The part of the receipt that is shared. `ref` is the view to capture. */
export default function ReceiptPanel({ ref, receipt }) {
  return (
    <View ref={ref} collapsable={false} style={styles.captureArea}>
      <Panel>
        <View style={[styles.row, styles.header]}>
          <Logo size={28} hasWordmark />
          <Tag {...getStatusTag(receipt)} />
        </View>
        <View>
          <AmountText cents={receipt.amountCents} />
          <AppText variant="detail">{formatDateTime(receipt.createdAt)} (Brasília)</AppText>
        </View>
        <KeyValueList items={buildReceiptRows(receipt)} />
        <Divider isDashed />
        {isSettled(receipt) && <Verification receipt={receipt} />}
        <AppText variant="finePrint" color="textSecondary" selectable>
          ID {receipt.endToEndId ?? receipt.id}
        </AppText>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  // Gives the image a margin without moving the panel on screen.
  captureArea: {
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  verification: { gap: spacing.md, paddingVertical: spacing.xxs },
  verificationTexts: { flexShrink: 1 },
});
