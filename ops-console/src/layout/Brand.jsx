import './Brand.css';

import logoUrl from '../assets/logo.svg';

export default function Brand() {
  return (
    <div className="brand">
      <img src={logoUrl} alt="" width="36" height="36" />
      <div>
        <strong>Trecho</strong>
        <small>Operações</small>
      </div>
    </div>
  );
}
