import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';
import ScreenHeader from '../../components/ScreenHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme/layout';

export default function StepHeader({ stepNumber, stepCount }) {
  const label = `Etapa ${stepNumber} de ${stepCount}`;
  useAnnouncement(label);

  return (
    <>
      <ScreenHeader
        trailing={
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
        }
      />
      <View style={styles.progress}>
        <ProgressBar label="Abertura da conta" progress={stepNumber / stepCount} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginRight: spacing.md },
  progress: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
