import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FileAdapter } from '../types';

export function createBrowserFiles(): FileAdapter {
  const store = createStore('tipahiya', 'files');
  return {
    writeFile: (path, bytes) => set(path, bytes, store),
    async openFile(path) {
      const bytes = await get<BlobPart>(path, store);
      return bytes ? URL.createObjectURL(new Blob([bytes])) : null;
    },
    async deletePath(path) {
      const storedPaths = await keys<string>(store);
      await delMany(
        storedPaths.filter((storedPath) => `${storedPath}/`.startsWith(`${path}/`)),
        store,
      );
    },
    listFileNames: async (directory) =>
      (await keys<string>(store)).flatMap((path) =>
        path.startsWith(`${directory}/`) ? path.slice(directory.length + 1) : [],
      ),
    readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    createTemporaryUri: async (bytes) => URL.createObjectURL(new Blob([bytes])),
    releaseUri: (uri) => URL.revokeObjectURL(uri),
    appendToForm: async (form, { uri, name }) =>
      form.append('file', await (await fetch(uri)).blob(), name),
    exportFile: async ({ uri, name }) =>
      Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
  };
}
