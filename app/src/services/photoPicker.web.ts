import type { PhotoOrigin, PickOutcome } from '../types/photo';

/** A plain file input. expo-image-picker rejects files whose type the browser does not know, such as HEIC. */
export function pickPhoto(origin: PhotoOrigin): Promise<PickOutcome> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif,.avif',
    hidden: true,
  });
  if (origin === 'camera') input.setAttribute('capture', 'environment');

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(
        file
          ? { status: 'picked', photo: { uri: URL.createObjectURL(file), mimeType: file.type } }
          : { status: 'cancelled' },
      );
    };
    document.body.append(input);
    input.click();
  });
}
