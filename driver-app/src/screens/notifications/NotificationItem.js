import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ListItem from '../../components/ListItem';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { formatRelativeDateTime } from '../../utils/dates';
import { CURRENCY_PREFIX } from '../../utils/money';
import { capitalise } from '../../utils/text';
import { ACCOUNT_CATEGORY, OPTIONAL_CATEGORIES } from './categories';
import { openSubject } from './subjectRoutes';

export default function NotificationItem({ notification, serverTime }) {
  const navigation = useNavigation();
  // Opening the list marks it as read, but the mark on screen must last for the visit.
  const [isNew] = useState(!notification.isRead);
  const { title, body, category, createdAt } = notification;
  const { icon, tone } = OPTIONAL_CATEGORIES[category] ?? ACCOUNT_CATEGORY;
  const time = capitalise(formatRelativeDateTime(createdAt, serverTime));

  return (
    <ListItem
      icon={icon}
      tone={tone}
      overline={time}
      title={title}
      subtitle={body.replaceAll('R$ ', CURRENCY_PREFIX)}
      trailing={isNew && <View role="img" aria-label="Nova" style={styles.unreadMark} />}
      onPress={() => openSubject(navigation, notification)}
    />
  );
}

const styles = StyleSheet.create({
  unreadMark: {
    width: 10,
    height: 10,
    margin: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accentPressed,
  },
});
