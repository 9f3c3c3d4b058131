import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { storePhoto } from './photos';

/**
 * Camera preview. After `onReady`, `ref.current.takePhoto()` resolves to a photo id.
 * `facing` is `front` or `back`. The camera stops while its screen is out of focus.
 */
export default function PhotoView({ ref, facing, onReady, onError, style }) {
  const cameraRef = useRef(null);
  const isFocused = useIsFocused();

  useImperativeHandle(ref, () => ({
    takePhoto: async () => storePhoto(await cameraRef.current.takePictureAsync()),
  }));

  if (!isFocused) {
    return null;
  }
  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}
