import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';

import AlertBanner from '../../components/AlertBanner';
import BoldText from '../../components/BoldText';
import Spacer from '../../components/Spacer';

export default function PrivacyNote({ message }) {
  const navigation = useNavigation();
  return (
    <>
      <Spacer />
      <AlertBanner icon={Lock} message={`${message} `}>
        <BoldText onPress={() => navigation.navigate('Terms', { document: 'privacy' })}>
          Veja como usamos seus dados
        </BoldText>
      </AlertBanner>
    </>
  );
}
