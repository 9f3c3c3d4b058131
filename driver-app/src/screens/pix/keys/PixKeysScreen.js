import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ListPanel from '../../../components/ListPanel';
import ReadOnlyBanner from '../../../components/ReadOnlyBanner';
import ScreenLayout from '../../../components/ScreenLayout';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import AccountDetails from './AccountDetails';
import KeyItem from './KeyItem';
import KeySheet from './KeySheet';
import NewKeyButton from './NewKeyButton';
import NoKeysLayout from './NoKeysLayout';
import { usePixKeys } from './usePixKeys';

const TITLE = 'Chaves Pix';
const MAX_KEY_COUNT = 5;

export default function PixKeysScreen({ navigation }) {
  const query = usePixKeys();
  const refreshProps = usePullToRefresh();
  const [selectedKeyId, setSelectedKeyId] = useState(null);
  const { keys } = query;
  if (!keys?.length) return <NoKeysLayout title={TITLE} query={query} />;

  const selectedKey = keys.find(({ id }) => id === selectedKeyId);
  const isAtLimit = keys.length >= MAX_KEY_COUNT;
  const footer = <NewKeyButton isDisabled={isAtLimit} />;

  return (
    <ScreenLayout title={TITLE} footer={footer} {...refreshProps}>
      <ReadOnlyBanner updatedAt={query.updatedAt} />
      <ListPanel>
        {keys.map((pixKey) => (
          <KeyItem key={pixKey.id} pixKey={pixKey} onPress={() => setSelectedKeyId(pixKey.id)} />
        ))}
      </ListPanel>
      <AppText variant="detail">
        {keys.length} de {MAX_KEY_COUNT} chaves.{isAtLimit && ' Exclua uma para cadastrar outra.'}
      </AppText>
      <Button
        variant="secondary"
        icon={QrCode}
        label="Mostrar meu QR"
        onPress={() => navigation.navigate('PixReceive', undefined, { pop: true, merge: true })}
      />
      <AccountDetails />
      {selectedKey && <KeySheet pixKey={selectedKey} onClose={() => setSelectedKeyId(null)} />}
    </ScreenLayout>
  );
}
