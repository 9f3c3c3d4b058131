import { useNavigation } from '@react-navigation/native';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';

import { freezeCard, unfreezeCard } from '../../api/cards';
import AlertBanner from '../../components/AlertBanner';
import ToggleRow from '../../components/ToggleRow';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDevice } from '../../hooks/useDevice';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { spacing } from '../../theme/layout';
import PinSheet from '../payment/PinSheet';
import ActionError from './ActionError';
import { useCardAction } from './useCardAction';

/** Freezing needs no PIN, so it also works during a PIN lock and on a blocked account. */
export default function FreezeToggle({ card: { id: cardId, last4, status } }) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const isReadOnly = useIsReadOnly();
  const isFrozen = status === 'frozen';
  const freezing = useApiMutation({
    request: (api) => freezeCard(api, { cardId }),
    refreshesData: true,
    onSuccess: () => haptics.playSuccess(),
    onError: () => haptics.playError(),
  });
  const unfreezing = useCardAction({
    description: `Para desbloquear o cartão final ${last4}`,
    request: (api, { pin }) => unfreezeCard(api, { cardId, pin }),
    onSuccess: () => Toast.show({ type: 'success', text1: 'Cartão desbloqueado.' }),
  });
  const subtitle = isFrozen ? 'Recusa compras e saques' : 'Desbloqueie quando quiser';

  function changeStatus(shouldFreeze) {
    if (shouldFreeze) {
      unfreezing.clearError();
      freezing.mutate();
    } else {
      freezing.reset();
      unfreezing.requestPin();
    }
  }

  return (
    <>
      <ToggleRow
        icon={Snowflake}
        title="Bloqueio temporário"
        subtitle={freezing.isPending ? 'Bloqueando…' : subtitle}
        value={isFrozen}
        isDisabled={isFrozen ? unfreezing.isDisabled : isReadOnly || freezing.isPending}
        onChange={changeStatus}
      />
      {isFrozen ? (
        <ActionError title="Desbloqueio não confirmado." error={unfreezing.error} />
      ) : (
        <ActionError title="Bloqueio não confirmado." error={freezing.error} />
      )}
      {isReadOnly && !isFrozen && (
        <AlertBanner
          title="Perdeu o cartão?"
          message="O bloqueio pelo app precisa de conexão."
          actionLabel="Falar com o atendimento"
          onActionPress={() => navigation.navigate('Support')}
          style={styles.banner}
        />
      )}
      <PinSheet {...unfreezing.pinSheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
