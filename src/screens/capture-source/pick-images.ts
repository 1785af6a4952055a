import { MAX_IMAGES_PER_IMPORT } from '../../domain/limits';
import type { IncomingImage, PickResult } from '../../ports/image-picker';
import type { DeviceFacilities } from '../../services/services';

type DeviceImagePicker = DeviceFacilities['imagePicker'];

export type ImageOrigin = 'camera' | 'library';

/** A cancelled or failed crop keeps the whole image, so a photo is never lost. */
async function cropImages(imagePicker: DeviceImagePicker, images: IncomingImage[]): Promise<IncomingImage[]> {
  const croppedImages: IncomingImage[] = [];
  for (const image of images) {
    const result = await imagePicker.cropImage(image);
    croppedImages.push(...(result.status === 'picked' ? result.images : [image]));
  }
  return croppedImages;
}

/** Opens the camera or the photo library, then with `shouldCrop` the cropper for each image. */
export async function pickImages(
  imagePicker: DeviceImagePicker,
  origin: ImageOrigin,
  shouldCrop: boolean,
): Promise<PickResult> {
  const result = await (origin === 'camera'
    ? imagePicker.capturePhoto()
    : imagePicker.pickImages(MAX_IMAGES_PER_IMPORT));
  // Processing reports an excess of images at once, before any is cropped.
  if (!shouldCrop || result.status !== 'picked' || result.images.length > MAX_IMAGES_PER_IMPORT) return result;
  return { status: 'picked', images: await cropImages(imagePicker, result.images) };
}
