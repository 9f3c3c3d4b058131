import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import Button from '../../../components/Button';
import { useReadOnlyCause } from '../../../hooks/useReadOnlyCause';

export default function NewKeyButton({ isDisabled = false }) {
  const navigation = useNavigation();
  const isReadOnly = Boolean(useReadOnlyCause());
  return (
    <Button
      icon={Plus}
      label="Cadastrar chave"
      isDisabled={isDisabled || isReadOnly}
      onPress={() => navigation.navigate('PixNewKey')}
    />
  );
}
