import './SplashPage.css';

import ErrorState from '../components/ErrorState';
import Brand from './Brand';

export default function SplashPage({ error, onRetry }) {
  return (
    <main className="splash-page" aria-busy={!error}>
      <Brand />
      {error && <ErrorState error={error} onRetry={onRetry} />}
    </main>
  );
}
