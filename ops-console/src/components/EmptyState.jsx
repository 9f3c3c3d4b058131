import './EmptyState.css';

export default function EmptyState({ icon: Icon, tone = 'accent', title, description, children }) {
  return (
    <div className="empty-state" data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
      <span className="empty-state-icon">
        <Icon />
      </span>
      <h2>{title}</h2>
      <p className="secondary-text">{description}</p>
      {children && <div className="row">{children}</div>}
    </div>
  );
}
