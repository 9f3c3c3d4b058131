import { UNEXPECTED_ERROR_TITLE } from '../api/ApiError';
import AlertBanner from './AlertBanner';

export default function ErrorBanner({ error }) {
  if (!error) return null;
  const { title = UNEXPECTED_ERROR_TITLE, retryAfterSeconds } = error;

  return (
    <AlertBanner tone="danger">
      {title}
      {retryAfterSeconds && ` Tempo de espera: ${Math.ceil(retryAfterSeconds / 60)} min.`}
    </AlertBanner>
  );
}
