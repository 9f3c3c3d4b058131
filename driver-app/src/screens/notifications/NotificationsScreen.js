import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect } from 'react';

import { listNotifications, markNotificationsRead } from '../../api/notifications';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import PagedList from '../../components/PagedList';
import PanelRow from '../../components/PanelRow';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenLayout from '../../components/ScreenLayout';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiListQuery } from '../../hooks/useApiQuery';
import { useServerTime } from '../../hooks/useServerTime';
import NotificationItem from './NotificationItem';
import NotificationPrompt from './NotificationPrompt';

function useReadMarker(newestNotification) {
  const isFocused = useIsFocused();
  const { mutate } = useApiMutation({ request: markNotificationsRead, refreshesData: true });
  const readUntil = newestNotification?.isRead === false ? newestNotification.createdAt : null;

  useEffect(() => {
    if (isFocused && readUntil) mutate({ readUntil });
  }, [isFocused, mutate, readUntil]);
}

export default function NotificationsScreen({ navigation }) {
  const serverTime = useServerTime();
  const list = useApiListQuery({
    queryKey: ['notifications'],
    request: listNotifications,
    isStoredOffline: true,
  });
  useReadMarker(list.items?.[0]);

  const preferencesButton = (
    <IconButton
      icon={Settings}
      label="Escolher avisos"
      onPress={() => navigation.navigate('NotificationPreferences')}
    />
  );
  const header = list.items && (
    <>
      <ReadOnlyBanner updatedAt={list.updatedAt} />
      <NotificationPrompt
        isHiddenAfterRefusal
        reason="Saiba na hora quando o frete cair, mesmo com o app fechado."
      />
    </>
  );
  const placeholder = list.items ? (
    <EmptyState
      icon={Bell}
      title="Nenhum aviso ainda"
      description="Quando você abastecer, ganhar cashback ou receber um Pix, o aviso aparece aqui."
    />
  ) : (
    <QueryFallback query={list} />
  );

  return (
    <ScreenLayout title="Notificações" isScrollable={false} headerRight={preferencesButton}>
      <PagedList
        list={list}
        header={header}
        placeholder={placeholder}
        renderItem={({ item, index }) => (
          <PanelRow isFirst={index === 0} isLast={index === list.items.length - 1}>
            <NotificationItem notification={item} serverTime={serverTime} />
          </PanelRow>
        )}
      />
    </ScreenLayout>
  );
}
