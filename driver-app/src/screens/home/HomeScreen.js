import ErrorState from '../../components/ErrorState';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import RestrictionBanner from '../../components/RestrictionBanner';
import ScreenLayout from '../../components/ScreenLayout';
import { useAccount } from '../../hooks/useAccount';
import { usePaymentRestriction } from '../../hooks/usePaymentRestriction';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useReadOnlyCause } from '../../hooks/useReadOnlyCause';
import BalancePanel from './BalancePanel';
import HomeHeader from './HomeHeader';
import HomeSkeleton from './HomeSkeleton';
import MonthCashback from './MonthCashback';
import OpenOperations from './OpenOperations';
import QuickActions from './QuickActions';
import RecentTransactions from './RecentTransactions';

function AccountOverview({ account }) {
  const restriction = usePaymentRestriction();
  const areActionsDisabled = restriction !== null;

  return (
    <>
      <ReadOnlyBanner />
      <RestrictionBanner restriction={restriction} />
      <BalancePanel account={account} isFuelDisabled={areActionsDisabled} />
      <QuickActions restriction={restriction} />
      <OpenOperations account={account} />
      <MonthCashback account={account} />
      <RecentTransactions
        transactions={account.recentTransactions}
        isPixAvailable={!areActionsDisabled}
      />
    </>
  );
}

export default function HomeScreen() {
  const account = useAccount();
  const readOnlyCause = useReadOnlyCause();
  const pullToRefresh = usePullToRefresh();

  return (
    <ScreenLayout header={<HomeHeader account={account} />} {...pullToRefresh}>
      {account && <AccountOverview account={account} />}
      {!account && !readOnlyCause && <HomeSkeleton />}
      {!account && readOnlyCause && (
        <ErrorState
          isOffline={readOnlyCause === 'offline'}
          isRetrying={pullToRefresh.refreshing}
          onRetry={pullToRefresh.onRefresh}
        />
      )}
    </ScreenLayout>
  );
}
