import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

/** Unzips `bytes`, lets `edit` change the files, and zips them again with compression. */
export function editZip(bytes: Uint8Array, edit: (files: Unzipped) => unknown): Uint8Array {
  const files = unzipSync(bytes);
  edit(files);
  return zipSync(files);
}

export function editZipJson(bytes: Uint8Array, name: string, changes: object): Uint8Array {
  return editZip(bytes, (files) => {
    files[name] = strToU8(JSON.stringify({ ...JSON.parse(strFromU8(files[name]!)), ...changes }));
  });
}
