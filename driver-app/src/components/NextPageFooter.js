import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';
import AlertBanner from './AlertBanner';

/** Shows the progress or the failure of the next page of `list`, a `useApiListQuery` result. */
export default function NextPageFooter({ list }) {
  if (list.isLoadingNextPage) {
    return (
      <ActivityIndicator
        aria-label="Carregando mais"
        color={colors.accentText}
        style={styles.footer}
      />
    );
  }
  if (!list.nextPageError) return null;
  return (
    <AlertBanner
      title="Não deu para carregar mais."
      message={list.nextPageError.title}
      actionLabel="Tentar de novo"
      onActionPress={list.loadNextPage}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});
