import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';

import AppText from '../../components/AppText';
import HeroPanel from '../../components/HeroPanel';
import IconButton from '../../components/IconButton';
import { useDevice } from '../../hooks/useDevice';
import { spacing } from '../../theme/layout';

function AccountField({ label, value }) {
  return (
    <View accessible>
      <AppText variant="detail">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  );
}

export default function AccountPanel({ account: { name, branch, number } }) {
  const { clipboard } = useDevice();

  async function copyAccountDetails() {
    await clipboard.setText(`${name}\nTrecho\nAgência ${branch}\nConta ${number}`);
    Toast.show({ type: 'success', text1: 'Dados da conta copiados.' });
  }

  return (
    <HeroPanel>
      <AppText variant="label">Conta Trecho</AppText>
      <AppText variant="figure" numberOfLines={2}>
        {name}
      </AppText>
      <View style={styles.details}>
        <View style={styles.fields}>
          <AccountField label="Agência" value={branch} />
          <AccountField label="Conta" value={number} />
        </View>
        <IconButton icon={Copy} label="Copiar dados da conta" onPress={copyAccountDetails} />
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    marginRight: -spacing.sm,
  },
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
