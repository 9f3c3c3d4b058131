import { LOCAL_ERROR_TITLE } from '../../api/ApiError';
import AlertBanner from '../../components/AlertBanner';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';

/** The footer action of a `usePhotoUpload`, under its progress or its error. */
export default function UploadButton({
  upload: { isPending, progress, error },
  label,
  ...buttonProps
}) {
  return (
    <>
      {isPending && (
        <>
          <AppText variant="detail" align="center">
            {progress < 1 ? `Enviando: ${Math.floor(progress * 100)}%` : 'Quase lá…'}
          </AppText>
          <ProgressBar label="Envio" progress={progress} />
        </>
      )}
      {error && <AlertBanner tone="danger" message={error.title ?? LOCAL_ERROR_TITLE} />}
      <Button
        label={error?.isOutcomeUnknown ? 'Tentar de novo' : label}
        isLoading={isPending}
        {...buttonProps}
      />
    </>
  );
}
