import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import { buildDriverQuery } from '../../api/drivers';
import FigureList from '../../components/FigureList';
import Page from '../../components/Page';
import RecordPage from '../../components/RecordPage';
import Tag from '../../components/Tag';
import { getAccountTag } from '../../labels/accounts';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/numbers';
import AccessPanel from './AccessPanel';
import DriverActions from './DriverActions';
import DriverTimeline from './DriverTimeline';
import PersonalDataPanel from './PersonalDataPanel';

const PARENT = { to: '/drivers', label: 'Motoristas' };

export default function DriverPage() {
  const { accountId } = useParams();
  const query = useQuery(buildDriverQuery(accountId));

  return (
    <RecordPage key={accountId} query={query} title="Motorista" parent={PARENT}>
      {(driver) => (
        <Page
          title={driver.name}
          subtitle={`Agência ${driver.branch} · Conta ${driver.number} · Desde ${formatDate(driver.createdAt)}`}
          tags={<Tag {...getAccountTag(driver)} />}
          parent={PARENT}
          actions={<DriverActions driver={driver} />}
        >
          <FigureList
            figures={{
              'Saldo disponível': formatCents(driver.balanceCents - driver.heldCents),
              Reservado: formatCents(driver.heldCents),
              'Deve ao Trecho': formatCents(driver.receivableCents),
            }}
          />
          <div className="main-and-aside">
            <DriverTimeline accountId={accountId} />
            <div className="section-stack">
              <PersonalDataPanel driver={driver} />
              <AccessPanel driver={driver} />
            </div>
          </div>
        </Page>
      )}
    </RecordPage>
  );
}
