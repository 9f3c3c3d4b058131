import './forms/controls.css';

import { Search } from 'lucide-react';

import DebouncedInput from './DebouncedInput';

export default function SearchField({ label, value, onChange }) {
  return (
    <label className="control search-control">
      <Search />
      <DebouncedInput
        type="search"
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={onChange}
      />
    </label>
  );
}
