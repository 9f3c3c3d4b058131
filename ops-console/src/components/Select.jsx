import './forms/controls.css';

import { ChevronDown } from 'lucide-react';

/** `options` maps each value to its label. They follow any `children`. */
export default function Select({ options = {}, children, ...attributes }) {
  return (
    <div className="control select-control">
      <select {...attributes}>
        {children}
        {Object.entries(options).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown />
    </div>
  );
}
