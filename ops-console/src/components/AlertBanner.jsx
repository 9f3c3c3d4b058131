import './AlertBanner.css';

import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

export default function AlertBanner({ tone, title, action, children }) {
  const Icon = ICONS[tone];

  return (
    <div className="alert-banner" data-tone={tone}>
      <Icon />
      <div role={tone === 'danger' ? 'alert' : 'status'}>
        {title && <strong>{title}</strong>}
        <p>{children}</p>
      </div>
      {action}
    </div>
  );
}
