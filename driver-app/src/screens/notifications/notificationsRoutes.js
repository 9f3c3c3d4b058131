import NotificationPreferencesScreen from './NotificationPreferencesScreen';
import NotificationsScreen from './NotificationsScreen';

export default [
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'NotificationPreferences', component: NotificationPreferencesScreen },
];
