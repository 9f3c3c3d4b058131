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
const NOTICE_HEIGHT = 94;

// After these the driver still has an account.
const SIGN_IN_END_REASONS = ['replaced', 'reported_stolen', 'ended_by_staff'];
const PRIMARY_ACTION = { trailingIcon: ArrowRight };
const SECONDARY_ACTION = { variant: 'secondary' };

function WelcomeScene({ hasNotice }) {
  const { isShort, isLargeText } = useLayoutMetrics();
  const contentHeight = TEXT_AND_BUTTONS_HEIGHT + (hasNotice ? NOTICE_HEIGHT : 0);
  const freeHeight = useWindowDimensions().height - useSafeAreaInsets().bottom - contentHeight;
  const size = isShort || isLargeText ? { height: 150, truckScale: 0.5 } : { height: freeHeight };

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
  const { isLargeText } = useLayoutMetrics();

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

  const isSignInExpected = SIGN_IN_END_REASONS.includes(endReason);
  const footer = (
    <>
      <Button
        {...(isSignInExpected ? SECONDARY_ACTION : PRIMARY_ACTION)}
        label={nextStep === 'onboarding' ? 'Continuar cadastro' : 'Abrir conta'}
        isDisabled={healthCheck.isPending}
        onPress={() => navigation.navigate('Onboarding')}
      />
      <Button
        {...(isSignInExpected ? PRIMARY_ACTION : SECONDARY_ACTION)}
        label="Entrar"
        isLoading={healthCheck.isPending}
        onPress={healthCheck.mutate}
      />
    </>
  );

  return (
    <ScreenLayout hero={<WelcomeScene hasNotice={endReason !== null} />} footer={footer}>
      {endReason && <SessionEndNotice endReason={endReason} />}
      <AppText variant="title" role="heading">
        A conta de quem{isLargeText ? ' ' : '\n'}vive na estrada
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
  benefit: { flexDirection: 'row', gap: spacing.md },
  benefitText: { flex: 1, alignSelf: 'center' },
});
