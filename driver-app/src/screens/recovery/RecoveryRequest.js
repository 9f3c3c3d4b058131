import Camera from 'lucide-react-native/icons/camera';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState } from 'react';

import { requestPinRecovery } from '../../api/recovery';
import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeader from '../../components/SectionHeader';
import Spacer from '../../components/Spacer';
import { useDevice } from '../../hooks/useDevice';
import SupportContacts from '../accountStatus/SupportContacts';
import PhotoCamera from '../photo/PhotoCamera';
import PhotoCard from '../photo/PhotoCard';
import UploadButton from '../photo/UploadButton';
import { usePhotoUpload } from '../photo/usePhotoUpload';

function NextSteps() {
  return (
    <>
      <SectionHeader title="Depois do envio" variant="label" />
      <ListPanel>
        <ListItem
          icon={UserRoundCheck}
          title="Conferimos que é você"
          subtitle="Comparando com a foto do cadastro"
        />
        <ListItem
          icon={KeyRound}
          title="Você cria a senha nova"
          subtitle="Aqui mesmo, neste celular"
        />
      </ListPanel>
    </>
  );
}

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
      <PageHeading title="Esqueceu a senha?" description="Mande uma selfie para criar outra." />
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
      {isRejected ? <SupportContacts /> : <NextSteps />}
      <Spacer />
      <AlertBanner
        icon={ShieldCheck}
        message="Pedimos a selfie para que ninguém troque sua senha só com o seu chip."
      />
      {isCameraOpen && (
        <PhotoCamera kind="selfie" onAccept={acceptSelfie} onClose={() => setIsCameraOpen(false)} />
      )}
    </ScreenLayout>
  );
}
