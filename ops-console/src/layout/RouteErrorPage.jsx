import ErrorState from '../components/ErrorState';
import Page from '../components/Page';
import Panel from '../components/Panel';

const ROUTE_ERROR = { title: 'A conexão caiu ou há uma versão nova do sistema. Tente de novo.' };

/** A page's code fails to download after a release, and only a reload fetches the new index. */
export default function RouteErrorPage() {
  return (
    <Page title="Algo deu errado">
      <Panel>
        <ErrorState error={ROUTE_ERROR} onRetry={() => window.location.reload()} />
      </Panel>
    </Page>
  );
}
