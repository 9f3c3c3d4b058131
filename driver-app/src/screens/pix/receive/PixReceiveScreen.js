import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';

import AlertBanner from '../../../components/AlertBanner';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import ListPanel from '../../../components/ListPanel';
import ListSkeleton from '../../../components/ListSkeleton';
import Panel from '../../../components/Panel';
import ScreenLayout from '../../../components/ScreenLayout';
import SectionHeader from '../../../components/SectionHeader';
import Skeleton from '../../../components/Skeleton';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDevice } from '../../../hooks/useDevice';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { spacing } from '../../../theme/layout';
import { useLayoutMetrics } from '../../../theme/useLayoutMetrics';
import { formatCents } from '../../../utils/money';
import AccountDetails from '../keys/AccountDetails';
import KeyItem from '../keys/KeyItem';
import NoKeysLayout from '../keys/NoKeysLayout';
import { usePixKeys } from '../keys/usePixKeys';
import PixReceived from './PixReceived';
import ReceiveCodePanel from './ReceiveCodePanel';
import { useReceivedPix } from './useReceivedPix';

const TITLE = 'Receber Pix';

/** A code reveals its key, so the default is the random key, which holds no personal data. */
function selectCode(keys, requestedCode) {
  if (keys.some(({ id }) => id === requestedCode?.keyId)) return requestedCode;
  const { id, brCode } = keys.find(({ keyType }) => keyType === 'random') ?? keys[0];
  return { keyId: id, brCode };
}

function ReceiveSkeleton() {
  return (
    <ListSkeleton rowCount={1} hasHeading>
      <Panel style={styles.skeletonPanel}>
        <Skeleton width="55%" />
        <Skeleton width={208} height={208} />
        <Skeleton width="75%" />
      </Panel>
    </ListSkeleton>
  );
}

function ReceiveCode({ code, keys }) {
  const navigation = useNavigation();
  const { sharing } = useDevice();
  const { isShort } = useLayoutMetrics();
  const copyText = useCopyText();
  const refreshProps = usePullToRefresh();
  const credits = useReceivedPix();

  const payment = credits.find(
    ({ amountCents }) => amountCents === (code.amountCents ?? amountCents),
  );
  if (payment) return <PixReceived transaction={payment} />;

  const copyButton = (
    <Button
      variant="secondary"
      label="Copiar código"
      onPress={() => copyText(code.brCode, 'Código copiado.')}
    />
  );
  const footer = (
    <>
      <Button
        icon={Share2}
        label="Compartilhar código Pix"
        onPress={() => sharing.shareText(code.brCode)}
      />
      {!isShort && copyButton}
    </>
  );

  return (
    <ScreenLayout title={TITLE} footer={footer} {...refreshProps}>
      {credits.map(({ id, amountCents, counterparty }) => (
        <AlertBanner
          key={id}
          tone="warning"
          title="Caiu um valor diferente."
          message={`Você recebeu ${formatCents(amountCents)} de ${counterparty.name}.`}
        />
      ))}
      <ReceiveCodePanel code={code} />
      {isShort && copyButton}
      <SectionHeader
        title="Minhas chaves"
        actionLabel="Gerenciar"
        onActionPress={() => navigation.navigate('PixKeys', undefined, { pop: true })}
      />
      <ListPanel>
        {keys.map((pixKey) => (
          <KeyItem
            key={pixKey.id}
            pixKey={pixKey}
            trailing={
              <IconButton
                isFlush
                icon={Copy}
                label={`Copiar chave ${pixKey.displayValue}`}
                onPress={() => copyText(pixKey.value, 'Chave copiada.')}
              />
            }
          />
        ))}
      </ListPanel>
      <AccountDetails />
    </ScreenLayout>
  );
}

export default function PixReceiveScreen({ route }) {
  const query = usePixKeys();
  if (!query.keys?.length) {
    return <NoKeysLayout title={TITLE} query={query} skeleton={<ReceiveSkeleton />} />;
  }
  const code = selectCode(query.keys, route.params?.code);
  // The `key` restarts the wait, so that an earlier PIX cannot count as the new code's payment.
  return <ReceiveCode key={code.brCode} code={code} keys={query.keys} />;
}

const styles = StyleSheet.create({
  skeletonPanel: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.gutter },
});
