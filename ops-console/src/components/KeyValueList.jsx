import './KeyValueList.css';

/** `entries` maps each label to its value. An entry with an empty value is left out. */
export default function KeyValueList({ entries }) {
  return (
    <dl className="key-value-list">
      {Object.entries(entries)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
