import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';
import type { Camera, PickedImage } from '../../shared/ports';
import { parseExifTime } from '../images';

async function readExifTime(file: File): Promise<string | undefined> {
  const { load } = await import('exifreader');
  return load(await file.arrayBuffer()).DateTimeOriginal?.description;
}

async function toPickedImages(
  assets: { uri: string; file?: File }[] | null,
): Promise<PickedImage[]> {
  const images: PickedImage[] = [];
  for (const { uri, file } of assets ?? []) {
    // A file that is no image is reported when it is resized.
    const exifTime = file && (await readExifTime(file).catch(() => undefined));
    images.push({ uri, name: file?.name ?? 'Photo', takenAt: parseExifTime(exifTime) });
  }
  return images;
}

export const browserCamera: Camera = {
  async takePhoto() {
    // The image picker always reports the camera as granted in a browser.
    const permission = await navigator.permissions.query({ name: 'camera' });
    return permission.state === 'denied'
      ? 'denied'
      : toPickedImages((await launchCameraAsync()).assets);
  },
  // The image picker would reject a whole selection because of one file that is no image.
  async pickFromGallery() {
    const { assets } = await getDocumentAsync({ type: 'image/*', multiple: true, base64: false });
    return toPickedImages(assets);
  },
};
