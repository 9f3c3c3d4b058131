import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, View } from 'react-native';

const PHOTO_FILE_NAMES = { front: 'selfie.png', back: 'document.png' };

/**
 * Returns stand-ins for `device.camera` and `device.photos`. Pictures are the drawings in `photos/`.
 * `photoFiles` has `getUri(fileName)` and `readBlob(fileName)`; `scans` emits the scanned values.
 */
export function createFakeCamera({ photoFiles, scans, state }) {
  const getFileName = (photoId) => photoId.split('/').at(-1);

  function PhotoView({ ref, facing, onReady, style }) {
    const fileName = PHOTO_FILE_NAMES[facing];
    const reportReady = useEffectEvent(() => onReady?.());
    useEffect(() => {
      reportReady();
    }, []);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        const photoId = `${crypto.randomUUID()}/${fileName}`;
        state.photoIds.push(photoId);
        return photoId;
      },
    }));
    return <Image aria-hidden source={{ uri: photoFiles.getUri(fileName) }} style={style} />;
  }

  function ScannerView({ onScan, style }) {
    const isFocused = useIsFocused();
    useEffect(() => (isFocused ? scans.subscribe(onScan) : undefined), [isFocused, onScan]);
    return <View style={style} testID="scanner-view" />;
  }

  const photos = {
    getUri: (photoId) => photoFiles.getUri(getFileName(photoId)),
    async appendToFormData(formData, fieldName, photoId) {
      const fileName = getFileName(photoId);
      formData.append(fieldName, await photoFiles.readBlob(fileName), fileName);
    },
    deletePhoto(photoId) {
      state.photoIds = state.photoIds.filter((storedId) => storedId !== photoId);
    },
    deleteAllPhotos() {
      state.photoIds = [];
    },
  };

  return { camera: { PhotoView, ScannerView }, photos };
}
