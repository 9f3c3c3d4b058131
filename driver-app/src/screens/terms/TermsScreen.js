import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ErrorState from '../../components/ErrorState';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import SegmentedControl from '../../components/SegmentedControl';
import Skeleton from '../../components/Skeleton';
import SkeletonGroup from '../../components/SkeletonGroup';
import { useTerms } from '../../hooks/useTerms';
import { spacing } from '../../theme/layout';

const DOCUMENT_OPTIONS = [
  { value: 'terms', label: 'Termos de uso' },
  { value: 'privacy', label: 'Privacidade' },
];

function DocumentSkeleton() {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.section}>
          <Skeleton width="55%" height={22} />
          <Skeleton />
          <Skeleton />
          <Skeleton width="70%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

function LegalDocument({ title, sections, version }) {
  return (
    <>
      <PageHeading title={title} />
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <AppText variant="heading" role="heading">
            {heading}
          </AppText>
          <AppText color="textSecondary" selectable>
            {body}
          </AppText>
        </View>
      ))}
      <AppText variant="detail">Versão {version}</AppText>
    </>
  );
}

export default function TermsScreen({ route }) {
  const [documentId, setDocumentId] = useState(route.params?.document ?? 'terms');
  const { data: terms, isLoading, error, refetch } = useTerms();

  return (
    <ScreenLayout title="Termos e privacidade">
      <SegmentedControl
        label="Documento"
        options={DOCUMENT_OPTIONS}
        value={documentId}
        onChange={setDocumentId}
      />
      {isLoading && <DocumentSkeleton />}
      {error && <ErrorState isOffline={error.isNetworkError} onRetry={refetch} />}
      {terms && (
        <LegalDocument
          {...terms.documents.find(({ id }) => id === documentId)}
          version={terms.version}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginVertical: spacing.xs },
});
