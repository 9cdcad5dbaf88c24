import * as ImagePicker from 'expo-image-picker';
import type { Camera, PickedImage } from '../../shared/ports';
import { parseExifTime } from '../images';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true };

function toPickedImages({ assets }: ImagePicker.ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, fileName, exif }, index) => ({
    uri,
    name: fileName ?? `Photo ${index + 1}`,
    takenAt: parseExifTime(exif?.DateTimeOriginal),
  }));
}

export const phoneCamera: Camera = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? toPickedImages(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)) : 'denied';
  },
  // The system's photo picker needs no permission.
  async pickFromGallery() {
    return toPickedImages(
      await ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
      }),
    );
  },
};
