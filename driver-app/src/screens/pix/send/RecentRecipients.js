import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { listRecentRecipients } from '../../../api/pixTransfers';
import FieldError from '../../../components/FieldError';
import InlineList from '../../../components/InlineList';
import ListItem from '../../../components/ListItem';
import SectionHeader from '../../../components/SectionHeader';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { isCompany } from './recipient';
import { usePixLookup } from './usePixLookup';

export default function RecentRecipients({ isDisabled }) {
  const lookup = usePixLookup();
  const query = useApiQuery({
    queryKey: ['pixRecipients'],
    request: listRecentRecipients,
    isStoredOffline: true,
  });

  function renderRecipient(recipient) {
    const isSelected = lookup.source?.recipientId === recipient.id;
    const lookupError = isSelected ? lookup.error : null;
    return (
      <View key={recipient.id} style={lookupError && styles.failedRow}>
        <ListItem
          icon={isCompany(recipient) ? Store : UserRound}
          tone="accent"
          title={recipient.name}
          subtitle={recipient.institution}
          trailing={
            isSelected &&
            lookup.isPending && (
              <ActivityIndicator aria-label="Buscando" color={colors.accentText} />
            )
          }
          isDisabled={isDisabled || lookup.isPending}
          onPress={() => lookup.startLookup({ kind: 'recipient', recipientId: recipient.id })}
        />
        <FieldError message={lookupError?.title} />
      </View>
    );
  }

  return (
    <>
      <SectionHeader title="Recentes" style={styles.heading} />
      <InlineList
        query={query}
        items={query.data?.items}
        errorMessage="Não deu para carregar os recentes."
        emptyMessage="Quem receber um Pix seu aparece aqui, para você enviar de novo com um toque."
        renderItem={renderRecipient}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  failedRow: { paddingBottom: spacing.md },
});
