import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Logo from '../../components/Logo';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../theme/layout';
import { getGreeting } from '../../utils/dates';
import { getFirstName } from '../../utils/text';

export default function HomeHeader({ account }) {
  const navigation = useNavigation();
  const greeting = getGreeting(useServerTime());
  const hasUnread = account?.hasUnreadNotifications;

  return (
    <View style={styles.header}>
      <Logo />
      <AppText variant="heading" role="heading" numberOfLines={2} style={styles.greeting}>
        {account ? `${greeting}, ${getFirstName(account.name)}` : greeting}
      </AppText>
      <IconButton
        icon={Bell}
        label={hasUnread ? 'Notificações, há novas' : 'Notificações'}
        hasBadge={hasUnread}
        onPress={() => navigation.navigate('Notifications')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.gutter,
  },
  greeting: { flex: 1, marginLeft: spacing.md },
});
