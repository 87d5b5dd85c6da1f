import type { FileAdapter } from '../platform/types';
import type { HttpClient } from './api/httpClient';

export interface RemoteFile {
  resource: 'documents' | 'agreements';
  id: string;
}

export interface FileCache {
  /** Returns a local URI that the caller releases. With `keepsCopy` the file later opens offline. */
  openRemoteFile(file: RemoteFile, keepsCopy: boolean): Promise<string>;
  /** Deletes the copies of `resource` whose record is not among `recordIds`. */
  pruneCopies(resource: RemoteFile['resource'], recordIds: string[]): Promise<void>;
  eraseFiles(): Promise<void>;
}

export function createFileCache(
  accountId: string,
  http: HttpClient,
  files: FileAdapter,
): FileCache {
  const directory = `${accountId}/downloads`;
  let isErased = false;
  return {
    async openRemoteFile({ resource, id }, keepsCopy) {
      const path = `${directory}/${resource}/${id}`;
      const storedUri = keepsCopy && (await files.openFile(path));
      if (storedUri) return storedUri;
      const bytes = await http.downloadFile(`/${resource}/${id}/file`);
      if (keepsCopy && !isErased)
        await files
          .writeFile(path, bytes)
          .catch((error: unknown) => console.warn('Offline copy was not stored:', error));
      return files.createTemporaryUri(bytes, id);
    },
    async pruneCopies(resource, recordIds) {
      for (const name of await files.listFileNames(`${directory}/${resource}`)) {
        if (!recordIds.includes(name)) await files.deletePath(`${directory}/${resource}/${name}`);
      }
    },
    async eraseFiles() {
      isErased = true;
      await files.deletePath(directory);
      files.deleteTemporaryFiles?.();
    },
  };
}
