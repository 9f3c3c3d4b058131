import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { submitSignInPin } from '../../api/auth';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CodeInput from '../../components/CodeInput';
import IconButton from '../../components/IconButton';
import NumberPad from '../../components/NumberPad';
import RoadScene from '../../components/RoadScene';
import ScreenLayout from '../../components/ScreenLayout';
import Spacer from '../../components/Spacer';
import { usePinEntry } from '../../hooks/usePinEntry';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { getGreeting } from '../../utils/dates';
import PinFeedback from '../payment/PinFeedback';

// The digits, an error, the links and the number pad.
const FORM_HEIGHT = 510;
const INSTRUCTION = 'Digite sua senha de 6 números';

function GreetingScene({ onBackPress }) {
  const { isShort } = useLayoutMetrics();
  const freeHeight = useWindowDimensions().height - useSafeAreaInsets().bottom - FORM_HEIGHT;

  return (
    <RoadScene height={freeHeight} truckScale={isShort ? 0.35 : 0.55}>
      <View style={isShort && styles.titleRow}>
        <IconButton icon={ArrowLeft} label="Voltar" onPress={onBackPress} style={styles.back} />
        <AppText variant="title" role="heading">
          {getGreeting()}
        </AppText>
      </View>
      {!isShort && <AppText>{INSTRUCTION}</AppText>}
    </RoadScene>
  );
}

function HelpLinks({ navigation }) {
  return (
    <View style={styles.links}>
      <Button
        variant="text"
        style={styles.link}
        label="Esqueci minha senha"
        onPress={() => navigation.navigate('PinRecovery')}
      />
      <Button
        variant="text"
        style={styles.link}
        label="Perdi o celular"
        onPress={() => navigation.navigate('StolenPhone')}
      />
    </View>
  );
}

export default function SignInPinScreen({ navigation }) {
  const { isShort, isLargeText } = useLayoutMetrics();
  const isPadFirst = isShort || isLargeText;
  const { api, session } = useServices();
  const pinEntry = usePinEntry(async (pin) => {
    const { token } = await submitSignInPin(api, { pin });
    await session.signIn(token);
  });

  return (
    <ScreenLayout hero={<GreetingScene onBackPress={navigation.goBack} />}>
      {isShort && <AppText align="center">{INSTRUCTION}</AppText>}
      <CodeInput {...pinEntry.codeInputProps} />
      <PinFeedback pinEntry={pinEntry} />
      {!isPadFirst && <HelpLinks navigation={navigation} />}
      <Spacer />
      <NumberPad {...pinEntry.numberPadProps} />
      {isPadFirst && <HelpLinks navigation={navigation} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  back: { marginLeft: -spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -spacing.lg,
  },
  link: { maxWidth: '100%' },
});
