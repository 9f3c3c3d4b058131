import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import HeroPanel from '../../components/HeroPanel';
import IconButton from '../../components/IconButton';
import { useCopyText } from '../../hooks/useCopyText';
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
  const copyText = useCopyText();
  const details = `${name}\nTrecho\nAgência ${branch}\nConta ${number}`;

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
        <IconButton
          icon={Copy}
          label="Copiar dados da conta"
          onPress={() => copyText(details, 'Dados da conta copiados.')}
        />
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
