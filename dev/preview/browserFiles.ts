import type { FileAccess, PickedFile } from '@/adapters/adapter.types';

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const browserFiles: FileAccess = {
  pickFile: () =>
    new Promise((resolve, reject) => {
      if (window.previewOptions?.isFileAccessDenied) {
        reject(new Error('previewOptions.isFileAccessDenied is true'));
        return;
      }
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? createPickedFile(input.files[0]) : null);
      input.click();
    }),

  shareCsvFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return Promise.resolve();
  },
};
