import './AuthLayout.css';

import { useDocumentTitle } from '../hooks/useDocumentTitle';
import Brand from '../layout/Brand';

export default function AuthLayout({ title, description, children }) {
  useDocumentTitle(title);

  return (
    <div className="auth-layout">
      <header>
        <Brand />
      </header>
      <main className="section-stack">
        <div className="stack">
          <h1>{title}</h1>
          <p className="secondary-text">{description}</p>
        </div>
        {children}
      </main>
    </div>
  );
}
