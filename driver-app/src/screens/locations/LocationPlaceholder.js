import LocateOff from 'lucide-react-native/icons/locate-off';
import SearchX from 'lucide-react-native/icons/search-x';

import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import PermissionPrompt from '../../components/PermissionPrompt';
import QueryFallback from '../../components/QueryFallback';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import LocationSkeleton from './LocationSkeleton';

function PositionPlaceholder({ geolocation, permissionReason }) {
  const { isShort, isLargeText } = useLayoutMetrics();
  if (geolocation.isPermissionMissing) {
    return (
      <PermissionPrompt
        permission="location"
        status={geolocation.permission.status}
        reason={`${permissionReason} Sem ela, busque por cidade ou rodovia.`}
        actionVariant="secondary"
        isCompact={isShort || isLargeText}
        onRequest={geolocation.permission.requestPermission}
      />
    );
  }
  if (geolocation.hasFailed) {
    return (
      <EmptyState
        icon={LocateOff}
        tone="neutral"
        title="Não achamos você no mapa"
        description="Ligue a localização do celular, ou busque por cidade ou rodovia."
        actionLabel="Tentar de novo"
        actionVariant="secondary"
        onActionPress={geolocation.updatePosition}
      />
    );
  }
  return (
    <LocationSkeleton>
      <AppText variant="detail">Buscando sua localização…</AppText>
    </LocationSkeleton>
  );
}

/** Says why a LocationList has no item. */
export default function LocationPlaceholder({ search, emptyTitle, permissionReason }) {
  const { geolocation, hasCriteria, list, query } = search;
  if (!hasCriteria) {
    return <PositionPlaceholder geolocation={geolocation} permissionReason={permissionReason} />;
  }
  if (!list.items) {
    return <QueryFallback query={list} skeleton={<LocationSkeleton />} />;
  }
  return (
    <EmptyState
      icon={SearchX}
      title={emptyTitle}
      description={
        query
          ? 'Confira o nome da cidade, ou busque pela rodovia, como BR-163.'
          : 'Busque por uma cidade ou rodovia do seu caminho.'
      }
    />
  );
}
