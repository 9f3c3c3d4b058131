import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { getPixLimits } from '../../../api/pixLimits';
import AlertBanner from '../../../components/AlertBanner';
import Panel from '../../../components/Panel';
import QueryFallback from '../../../components/QueryFallback';
import ScreenLayout from '../../../components/ScreenLayout';
import Skeleton from '../../../components/Skeleton';
import SkeletonGroup from '../../../components/SkeletonGroup';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { usePinRestriction } from '../../../hooks/usePaymentRestriction';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { sizes } from '../../../theme/layout';
import PaymentAlert from '../../payment/PaymentAlert';
import LimitPanel from './LimitPanel';
import { LIMIT_PERIODS } from './limitPeriods';

function LimitsSkeleton() {
  return (
    <SkeletonGroup>
      {Object.keys(LIMIT_PERIODS).map((period) => (
        <Panel key={period}>
          <Skeleton width="35%" />
          <Skeleton width="55%" height={34} />
          <Skeleton />
          <Skeleton height={sizes.control} />
        </Panel>
      ))}
    </SkeletonGroup>
  );
}

export default function PixLimitsScreen() {
  const restriction = usePinRestriction();
  const query = useApiQuery({
    queryKey: ['pixLimits'],
    request: getPixLimits,
    isStoredOffline: true,
  });

  return (
    <ScreenLayout title="Limites do Pix" {...usePullToRefresh()}>
      {query.data ? (
        <>
          <PaymentAlert payment={{ restriction }} />
          <LimitPanel limit={query.data.daily} />
          <LimitPanel limit={query.data.night} />
          <AlertBanner
            icon={ShieldCheck}
            message="Diminuir vale na hora. Aumentar leva 24 horas, para proteger você em caso de roubo. Os horários são de Brasília."
          />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<LimitsSkeleton />} />
      )}
    </ScreenLayout>
  );
}
