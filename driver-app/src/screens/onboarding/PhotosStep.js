import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';

import Button from '../../components/Button';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import { useDevice } from '../../hooks/useDevice';
import PhotoCamera from '../photo/PhotoCamera';
import PhotoCard from '../photo/PhotoCard';
import { PHOTO_KINDS } from '../photo/photoKinds';
import PrivacyNote from './PrivacyNote';

const KINDS = Object.keys(PHOTO_KINDS);

/** In a resubmission each photo is optional: the server keeps the one that it has. */
export default function PhotosStep({
  header,
  draft: { photoIds },
  fieldErrors,
  isResubmission = false,
  onChange,
  onDone,
}) {
  const { photos } = useDevice();
  const [cameraKind, setCameraKind] = useState(null);
  const [errors, setErrors] = useState(fieldErrors);
  const neededKind = KINDS.find((kind) => errors[kind] || !(photoIds[kind] || isResubmission));

  function acceptPhoto(photoId) {
    onChange({ photoIds: { ...photoIds, [cameraKind]: photoId } });
    if (photoIds[cameraKind]) {
      photos.deletePhoto(photoIds[cameraKind]);
    }
    setErrors({ ...errors, [cameraKind]: undefined });
    setCameraKind(null);
  }

  const footer = neededKind ? (
    <Button
      icon={Camera}
      label={PHOTO_KINDS[neededKind].captureLabel}
      onPress={() => setCameraKind(neededKind)}
    />
  ) : (
    <Button label="Continuar" trailingIcon={ArrowRight} onPress={onDone} />
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      <PageHeading
        title="Suas fotos"
        description={
          isResubmission
            ? 'Toque na foto que quer refazer. A outra continua valendo.'
            : 'Uma sua e uma do documento, para ninguém abrir conta no seu nome.'
        }
      />
      {KINDS.map((kind) => (
        <PhotoCard
          key={kind}
          kind={kind}
          photoId={photoIds[kind]}
          error={errors[kind]}
          onPress={() => setCameraKind(kind)}
        />
      ))}
      <PrivacyNote message="As fotos não ficam na galeria do celular." />
      {cameraKind && (
        <PhotoCamera kind={cameraKind} onAccept={acceptPhoto} onClose={() => setCameraKind(null)} />
      )}
    </ScreenLayout>
  );
}
