import type { PhotoPickerService } from '../../src/services/photoPicker';

const JPEG_QUALITY = 0.8;

function chooseImageFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserPhotoPicker: PhotoPickerService = {
  async pickPhoto(maxSidePx) {
    const file = await chooseImageFile();
    if (!file) {
      return null;
    }
    const image = await createImageBitmap(file);
    const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(image.width * scale);
    canvas.height = Math.round(image.height * scale);
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1];
  },
};
