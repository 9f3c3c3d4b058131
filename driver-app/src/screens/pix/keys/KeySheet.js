import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import Toast from 'react-native-toast-message';

import { removePixKey } from '../../../api/pixKeys';
import BottomSheet from '../../../components/BottomSheet';
import { buildConfirmationProps } from '../../../components/ConfirmationSheet';
import ListItem from '../../../components/ListItem';
import ListPanel from '../../../components/ListPanel';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDevice } from '../../../hooks/useDevice';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { KEY_TYPES } from './keyTypes';

export default function KeySheet({ pixKey, onClose }) {
  const { sharing } = useDevice();
  const copyText = useCopyText();
  const isReadOnly = useIsReadOnly();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removal = useApiMutation({
    request: removePixKey,
    refreshesData: true,
    onSuccess() {
      onClose();
      Toast.show({ type: 'success', text1: 'Chave excluída.' });
    },
  });

  function copyKey() {
    onClose();
    return copyText(pixKey.value, 'Chave copiada.');
  }

  if (isConfirmingRemoval) {
    const confirmationProps = buildConfirmationProps({
      isVisible: true,
      isDestructive: true,
      title: 'Excluir esta chave?',
      message: `${pixKey.displayValue} deixa de receber Pix. Os códigos feitos com ela também param de funcionar.`,
      confirmLabel: 'Excluir chave',
      isLoading: removal.isPending,
      error: removal.error?.title,
      onConfirm: () => removal.mutate(pixKey.id),
      onClose,
    });
    return <BottomSheet {...confirmationProps} />;
  }

  return (
    <BottomSheet
      isVisible
      title={KEY_TYPES[pixKey.keyType].label}
      subtitle={pixKey.displayValue}
      onClose={onClose}
    >
      <ListPanel>
        <ListItem icon={Copy} title="Copiar" hasChevron={false} onPress={copyKey} />
        <ListItem
          icon={Share2}
          title="Compartilhar"
          hasChevron={false}
          onPress={() => sharing.shareText(pixKey.value)}
        />
        <ListItem
          icon={Trash}
          tone="danger"
          title="Excluir"
          titleColor="danger"
          hasChevron={false}
          isDisabled={isReadOnly}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </ListPanel>
    </BottomSheet>
  );
}
