import './Skeleton.css';

/** `shape` is `rows`, `cards` or `blocks`. */
export default function Skeleton({ shape = 'rows', count = 6 }) {
  return (
    <div className="skeleton" data-shape={shape} role="status" aria-label="Carregando">
      {Array.from({ length: count }, (_, index) => (
        <span key={index} />
      ))}
    </div>
  );
}
