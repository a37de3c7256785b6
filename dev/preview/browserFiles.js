import {MAX_PHOTO_SIZE_PX} from '../../src/domain/photos';

export const chooseFile = accept =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });

// Resolves to base64 JPEG data, scaled down as the phone's picker does.
export const chooseImage = async () => {
  const file = await chooseFile('image/*');
  if (file === null) {
    return null;
  }
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_SIZE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.8).split(',')[1];
};

export const downloadFile = ({fileName, mimeType, text}) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};
