import './Panel.css';

export default function Panel({ title, tags, actions, children }) {
  return (
    <section className="panel stack">
      {title && (
        <div className="split-row">
          <div className="row">
            <h2>{title}</h2>
            {tags}
          </div>
          {actions && <div className="row">{actions}</div>}
        </div>
      )}
      {children}
    </section>
  );
}
