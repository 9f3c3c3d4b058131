import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LOCAL_ERROR_TITLE } from '../../api/ApiError';
import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import ErrorState from '../../components/ErrorState';
import PermissionPrompt from '../../components/PermissionPrompt';
import ScreenLayout from '../../components/ScreenLayout';
import { useDevice } from '../../hooks/useDevice';
import { usePermission } from '../../hooks/usePermission';
import PhotoFrame from './PhotoFrame';
import { PHOTO_KINDS } from './photoKinds';

export default function PhotoViewfinder({ kind, onCapture, onClose }) {
  const { title, facing, instruction, guidePath } = PHOTO_KINDS[kind];
  const { camera, haptics } = useDevice();
  const { status, requestPermission } = usePermission('camera');
  const cameraRef = useRef(null);
  const [cameraState, setCameraState] = useState('starting');
  const isCameraActive = status === 'granted' && cameraState !== 'failed';
  const capture = useMutation({
    mutationFn() {
      haptics.playTap();
      return cameraRef.current.takePhoto();
    },
    onSuccess: (photoId) => onCapture(photoId),
  });

  const footer = (
    <>
      {capture.isError && <AlertBanner tone="danger" message={LOCAL_ERROR_TITLE} />}
      <Button
        icon={Camera}
        label="Tirar foto"
        isDisabled={cameraState !== 'ready'}
        isLoading={capture.isPending}
        onPress={capture.mutate}
      />
    </>
  );

  return (
    <ScreenLayout
      isInverse
      title={title}
      leading="close"
      onLeadingPress={onClose}
      footer={isCameraActive && footer}
    >
      {isCameraActive && (
        <PhotoFrame caption={instruction} guidePath={guidePath}>
          <camera.PhotoView
            ref={cameraRef}
            facing={facing}
            onReady={() => setCameraState('ready')}
            onError={() => setCameraState('failed')}
            style={StyleSheet.absoluteFill}
          />
        </PhotoFrame>
      )}
      {status && status !== 'granted' && (
        <PermissionPrompt
          permission="camera"
          status={status}
          reason="Precisamos da foto para confirmar quem você é."
          onRequest={requestPermission}
        />
      )}
      {cameraState === 'failed' && (
        <ErrorState
          title="A câmera não abriu"
          message="Feche outros apps que usam a câmera."
          onRetry={() => setCameraState('starting')}
        />
      )}
    </ScreenLayout>
  );
}
