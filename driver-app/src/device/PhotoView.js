import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';

import { storePhoto } from './photos';

// Android defaults to the sensor's full size, whose bitmap can exhaust a cheap phone's memory.
const MAX_PICTURE_SIZE = Platform.select({ android: '2560x1920' });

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
      pictureSize={MAX_PICTURE_SIZE}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}
