import './Page.css';

import { ArrowLeft } from 'lucide-react';

import { useDocumentTitle } from '../hooks/useDocumentTitle';
import Button from './Button';

/** `parent` is the `{to, label}` of the page above this one. */
export default function Page({ title, subtitle, tags, parent, actions, children }) {
  useDocumentTitle(title);

  return (
    <div className="section-stack">
      <div className="page-header screen-only">
        {parent && (
          <Button variant="link" icon={ArrowLeft} to={parent.to}>
            {parent.label}
          </Button>
        )}
        <div className="split-row">
          <div className="row">
            <h1>{title}</h1>
            {tags}
          </div>
          <div className="row">{actions}</div>
        </div>
        {subtitle && <p className="secondary-text">{subtitle}</p>}
      </div>
      {children}
    </div>
  );
}
