import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// Together these give a JPEG of about 300 KB on which a document stays legible.
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.6;

// The OS may empty the cache directory between launches, so photos go to the document directory.
const photoDirectory = new Directory(Paths.document, 'photos');

// A photo id is a file name. Absolute paths change when iOS updates the app.
const getPhotoFile = (photoId) => new File(photoDirectory, photoId);

/** Downscales a camera picture into the photo directory and returns its photo id. */
export async function storePhoto({ uri, width, height }) {
  const longSide = width > height ? 'width' : 'height';
  const context = ImageManipulator.manipulate(uri);
  const image = await context
    .resize({ [longSide]: Math.min(MAX_SIDE_PIXELS, Math.max(width, height)) })
    .renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  new File(uri).delete();

  const file = new File(jpeg.uri);
  photoDirectory.create({ idempotent: true });
  await file.move(photoDirectory);
  return file.name;
}

export const photos = {
  getUri: (photoId) => getPhotoFile(photoId).uri,

  async appendToFormData(formData, fieldName, photoId) {
    formData.append(fieldName, { uri: photos.getUri(photoId), name: photoId, type: 'image/jpeg' });
  },

  deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) {
      file.delete();
    }
  },

  deleteAllPhotos() {
    if (photoDirectory.exists) {
      photoDirectory.delete();
    }
  },
};
