import Camera from 'lucide-react-native/icons/camera';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { requestPinRecovery } from '../../api/recovery';
import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import Spacer from '../../components/Spacer';
import { useDevice } from '../../hooks/useDevice';
import SupportContacts from '../accountStatus/SupportContacts';
import PhotoCamera from '../photo/PhotoCamera';
import PhotoCard from '../photo/PhotoCard';
import UploadButton from '../photo/UploadButton';
import { usePhotoUpload } from '../photo/usePhotoUpload';

export default function RecoveryRequest({ recovery, onRequested }) {
  const { haptics, photos } = useDevice();
  const [selfieId, setSelfieId] = useState(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const isRejected = recovery.status === 'rejected';
  const upload = usePhotoUpload({
    request: requestPinRecovery,
    onSuccess(requestedRecovery) {
      haptics.playSuccess();
      photos.deletePhoto(selfieId);
      onRequested(requestedRecovery);
    },
  });
  const openCamera = () => setIsCameraOpen(true);

  function acceptSelfie(photoId) {
    if (selfieId) {
      photos.deletePhoto(selfieId);
    }
    upload.reset();
    setSelfieId(photoId);
    setIsCameraOpen(false);
  }

  const footer = selfieId ? (
    <UploadButton
      upload={upload}
      label="Enviar pedido"
      onPress={() => upload.mutate({ photoIds: { selfie: selfieId } })}
    />
  ) : (
    <Button icon={Camera} label="Tirar selfie" onPress={openCamera} />
  );

  return (
    <ScreenLayout footer={footer}>
      <PageHeading
        title="Esqueceu a senha?"
        description="Mande uma selfie. Nossa equipe confere que é você e libera uma senha nova."
      />
      {isRejected && (
        <AlertBanner
          tone="danger"
          title="O pedido não foi aprovado."
          message={recovery.rejectionReason}
        />
      )}
      <PhotoCard
        kind="selfie"
        photoId={selfieId}
        onPress={upload.isPending ? undefined : openCamera}
      />
      {isRejected && <SupportContacts />}
      <Spacer />
      <AlertBanner
        icon={ShieldCheck}
        message="Assim, quem pegar seu chip não consegue trocar sua senha."
      />
      {isCameraOpen && (
        <PhotoCamera kind="selfie" onAccept={acceptSelfie} onClose={() => setIsCameraOpen(false)} />
      )}
    </ScreenLayout>
  );
}
