import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import AppText from './AppText';

export default function PageHeading({ title, description, align }) {
  return (
    <View style={styles.heading}>
      <AppText variant="title" role="heading" align={align}>
        {title}
      </AppText>
      {description ? (
        <AppText color="textSecondary" align={align}>
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, marginVertical: spacing.xs },
});
