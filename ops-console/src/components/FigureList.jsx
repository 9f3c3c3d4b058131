import './FigureList.css';

import { MISSING_VALUE } from '../utils/numbers';

/** A row of key figures. `figures` maps each label to its text, which is absent until it loads. */
export default function FigureList({ figures }) {
  return (
    <dl className="figure-list">
      {Object.entries(figures).map(([label, text]) => (
        <div key={label}>
          <dt>
            <small>{label}</small>
          </dt>
          <dd>{text ?? MISSING_VALUE}</dd>
        </div>
      ))}
    </dl>
  );
}
