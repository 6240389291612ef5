import type { ReadableFile } from '@/device/interfaces/FileStore';

export function toReadableFile(file: File): ReadableFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

/** Opens the browser's file chooser. Cancelling returns no files. */
export function chooseFiles(options: { accept?: string; multiple: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(
      document.createElement('input'),
      { type: 'file', hidden: true },
      options,
    );
    const resolveFiles = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    document.body.append(input);
    input.click();
  });
}
