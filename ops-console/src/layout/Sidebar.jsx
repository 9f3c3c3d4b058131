import './Sidebar.css';

import {
  ArrowLeftRight,
  Banknote,
  Fuel,
  History,
  IdCard,
  LifeBuoy,
  Scale,
  UserCog,
  Users,
} from 'lucide-react';
import { NavLink } from 'react-router';

import { useQueueCounts } from '../hooks/useQueueCounts';
import { useSession } from '../hooks/useSession';
import { formatInteger } from '../utils/numbers';
import Brand from './Brand';
import MemberMenu from './MemberMenu';

const SECTIONS = {
  Filas: [
    { to: '/identity', label: 'Identidade', icon: IdCard, countName: 'identityReviewCount' },
    { to: '/tickets', label: 'Ocorrências', icon: LifeBuoy, countName: 'openTicketCount' },
    {
      to: '/adjustments',
      label: 'Ajustes',
      icon: ArrowLeftRight,
      countName: 'pendingAdjustmentCount',
    },
  ],
  Rede: [
    { to: '/stations', label: 'Postos', icon: Fuel },
    { to: '/atms', label: 'Caixas 24 horas', icon: Banknote },
  ],
  Contas: [
    { to: '/drivers', label: 'Motoristas', icon: Users },
    { to: '/reconciliation', label: 'Conciliação', icon: Scale },
    { to: '/audit', label: 'Auditoria', icon: History },
    { to: '/staff', label: 'Equipe', icon: UserCog, requiresAdmin: true },
  ],
};

export default function Sidebar() {
  const { isAdmin } = useSession();
  const counts = useQueueCounts();

  return (
    <header className="sidebar screen-only">
      <div className="sidebar-content">
        <Brand />
        <nav aria-label="Menu principal">
          {Object.entries(SECTIONS).map(([sectionName, links]) => (
            <div key={sectionName} className="sidebar-section">
              <p className="capital-label">{sectionName}</p>
              {links
                .filter(({ requiresAdmin }) => isAdmin || !requiresAdmin)
                .map(({ to, label, icon: Icon, countName }) => (
                  <NavLink key={to} to={to}>
                    <Icon />
                    {label}{' '}
                    {counts[countName] > 0 && <span>{formatInteger(counts[countName])}</span>}
                  </NavLink>
                ))}
            </div>
          ))}
        </nav>
        <MemberMenu />
      </div>
    </header>
  );
}
