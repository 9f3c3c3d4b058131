import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { Image, Modal, StyleSheet } from 'react-native';

import Button from '../../components/Button';
import ScreenLayout from '../../components/ScreenLayout';
import { useDevice } from '../../hooks/useDevice';
import PhotoFrame from './PhotoFrame';
import { PHOTO_KINDS } from './photoKinds';
import PhotoViewfinder from './PhotoViewfinder';

function PhotoPreview({ kind, uri, onAccept, onRetake, onClose }) {
  const { title, question } = PHOTO_KINDS[kind];
  const footer = (
    <>
      <Button icon={Check} label="Usar esta foto" onPress={onAccept} />
      <Button variant="secondary" icon={RotateCcw} label="Tirar outra" onPress={onRetake} />
    </>
  );

  return (
    <ScreenLayout isInverse title={title} leading="close" onLeadingPress={onClose} footer={footer}>
      <PhotoFrame caption={question}>
        <Image aria-label="Foto tirada" source={{ uri }} style={StyleSheet.absoluteFill} />
      </PhotoFrame>
    </ScreenLayout>
  );
}

/** A full-screen camera with a framing guide, a preview and a retake. Calls `onAccept(photoId)`. */
export default function PhotoCamera({ kind, onAccept, onClose }) {
  const { photos } = useDevice();
  const [photoId, setPhotoId] = useState(null);

  function discardPhoto() {
    if (photoId) {
      photos.deletePhoto(photoId);
      setPhotoId(null);
    }
  }

  function closeCamera() {
    discardPhoto();
    onClose();
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={PHOTO_KINDS[kind].title}
      onRequestClose={closeCamera}
    >
      {photoId ? (
        <PhotoPreview
          kind={kind}
          uri={photos.getUri(photoId)}
          onAccept={() => onAccept(photoId)}
          onRetake={discardPhoto}
          onClose={closeCamera}
        />
      ) : (
        <PhotoViewfinder kind={kind} onCapture={setPhotoId} onClose={closeCamera} />
      )}
    </Modal>
  );
}
