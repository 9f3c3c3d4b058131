import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Fuel from 'lucide-react-native/icons/fuel';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';

import { checkHealth } from '../../api/health';
import AppText from '../../components/AppText';
import BoldText from '../../components/BoldText';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import Logo from '../../components/Logo';
import RoadScene from '../../components/RoadScene';
import ScreenLayout from '../../components/ScreenLayout';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useServices } from '../../hooks/useServices';
import { SIGN_IN_STEP_ROUTES } from '../../navigation/initialRoutes';
import { spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import SessionEndNotice from './SessionEndNotice';

const TEXT_AND_BUTTONS_HEIGHT = 410;

function WelcomeScene({ isCompact }) {
  const { height } = useWindowDimensions();
  const freeHeight = height - useSafeAreaInsets().bottom - TEXT_AND_BUTTONS_HEIGHT;
  const size = isCompact ? { height: 170, truckScale: 0.55 } : { height: freeHeight };

  return (
    <RoadScene period="dusk" {...size}>
      <Logo hasWordmark />
    </RoadScene>
  );
}

function Benefit({ icon, children }) {
  return (
    <View style={styles.benefit}>
      <IconTile icon={icon} tone="accent" size={36} />
      <AppText style={styles.benefitText}>{children}</AppText>
    </View>
  );
}

export default function WelcomeScreen({ navigation }) {
  const { endReason, nextStep } = useStore(useServices().stores.session);
  const { isShort, isLargeText } = useLayoutMetrics();

  // The server can also end a sign-in or an application that is half done.
  useEffect(() => {
    if (endReason && !navigation.isFocused()) {
      navigation.popTo('Welcome');
    }
  }, [endReason, navigation]);

  function openSignIn() {
    // A PIN recovery belongs to the session that asked for it, so that session is resumed.
    const routes = SIGN_IN_STEP_ROUTES[nextStep];
    if (routes) {
      navigation.reset({ routes });
    } else {
      navigation.navigate('SignInContact');
    }
  }

  const healthCheck = useApiMutation({
    request: checkHealth,
    onSuccess: openSignIn,
    onError: (error) => Toast.show({ type: 'error', text1: error.title }),
  });

  const footer = (
    <>
      <Button
        label="Abrir conta"
        trailingIcon={ArrowRight}
        isDisabled={healthCheck.isPending}
        onPress={() => navigation.navigate('Onboarding')}
      />
      <Button
        variant="secondary"
        label="Entrar"
        isLoading={healthCheck.isPending}
        onPress={healthCheck.mutate}
      />
    </>
  );

  return (
    <ScreenLayout
      hero={<WelcomeScene isCompact={isShort || isLargeText || endReason !== null} />}
      footer={footer}
    >
      {endReason && <SessionEndNotice endReason={endReason} />}
      <AppText variant="title" role="heading">
        {'A conta de quem\nvive na estrada'}
      </AppText>
      <Benefit icon={Fuel}>
        Até <BoldText>R$&nbsp;0,10</BoldText> de volta por litro de diesel
      </Benefit>
      <Benefit icon={Zap}>
        Pix, contas e saques <BoldText>sem tarifa</BoldText>
      </Benefit>
      <Benefit icon={CreditCard}>
        Cartão grátis, <BoldText>sem mensalidade</BoldText>
      </Benefit>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
