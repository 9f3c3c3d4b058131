import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import BoldText from '../../components/BoldText';
import ListItem from '../../components/ListItem';
import { formatRelativeDateTime } from '../../utils/dates';
import { capitaliseText } from '../../utils/text';
import { ACCOUNT_CATEGORY, OPTIONAL_CATEGORIES } from './categories';
import { openSubject } from './subjectRoutes';

export default function NotificationItem({ notification, serverTime }) {
  const navigation = useNavigation();
  // Opening the list marks it as read, but the mark on screen must last for the visit.
  const [isNew] = useState(!notification.isRead);
  const { title, body, category, createdAt } = notification;
  const { icon, tone } = OPTIONAL_CATEGORIES[category] ?? ACCOUNT_CATEGORY;
  const time = capitaliseText(formatRelativeDateTime(createdAt, serverTime));

  return (
    <ListItem
      icon={icon}
      tone={tone}
      overline={
        <>
          {isNew && <BoldText color="accentText">Nova · </BoldText>}
          {time}
        </>
      }
      title={title}
      subtitle={body}
      hasChevron={false}
      onPress={() => openSubject(navigation, notification)}
    />
  );
}
