import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import Button from '../../../components/Button';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';

export default function NewKeyButton({ isDisabled = false }) {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  return (
    <Button
      icon={Plus}
      label="Cadastrar chave"
      isDisabled={isDisabled || isReadOnly}
      onPress={() => navigation.navigate('PixNewKey')}
    />
  );
}
