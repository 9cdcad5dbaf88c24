import { createStore, del, delMany, get, keys, set, type UseStore } from 'idb-keyval';
import type { PhotoFiles } from '../../shared/ports';
import { createResizedJpeg } from '../images';
import { downloadFile } from './downloadFile';

async function readFile(path: string, store: UseStore): Promise<Blob> {
  const file = await get<Blob>(path, store);
  if (!file) throw new Error(`No photo file at ${path}.`);
  return file;
}

/** Keeps photos in IndexedDB, keyed by path. */
export function createBrowserPhotoFiles(): PhotoFiles {
  const store = createStore('guidetally-photos', 'files');
  const writeFile = (path: string, bytes: ArrayBuffer) =>
    set(path, new Blob([bytes], { type: 'image/jpeg' }), store);

  return {
    writeFile,
    async saveResized(sourceUri, targets) {
      let largerUri = sourceUri;
      for (const { path, longEdge } of targets) {
        const resizedUri = await createResizedJpeg(largerUri, longEdge);
        await writeFile(path, await (await fetch(resizedUri)).arrayBuffer());
        URL.revokeObjectURL(largerUri);
        largerUri = resizedUri;
      }
      URL.revokeObjectURL(largerUri);
    },
    async openForDisplay(path) {
      const file = await get<Blob>(path, store);
      if (!file) return null;
      const uri = URL.createObjectURL(file);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    openForUpload: (path) => readFile(path, store),
    shareFile: async (path, fileName) => downloadFile(await readFile(path, store), fileName),
    removeFile: (path) => del(path, store),
    async removeDirectory(path) {
      const paths = await keys<string>(store);
      await delMany(
        paths.filter((filePath) => filePath.startsWith(`${path}/`)),
        store,
      );
    },
  };
}
