import Page from '../../components/Page';
import DailyActivitySection from './DailyActivitySection';
import LedgerCheckPanel from './LedgerCheckPanel';
import LedgerTotalsSection from './LedgerTotalsSection';

export default function ReconciliationPage() {
  return (
    <Page title="Conciliação">
      <LedgerCheckPanel />
      <LedgerTotalsSection />
      <DailyActivitySection />
    </Page>
  );
}
