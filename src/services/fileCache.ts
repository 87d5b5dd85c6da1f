import type { FileAdapter } from '../platform/types';
import type { HttpClient } from './api/httpClient';

export interface RemoteFile {
  resource: 'documents' | 'agreements';
  id: string;
}

export interface FileCache {
  /** Returns a local URI that the caller releases. With `keepsCopy` the file later opens offline. */
  openRemoteFile(file: RemoteFile, keepsCopy: boolean): Promise<string>;
  deleteCopy(recordId: string): Promise<void>;
  eraseFiles(): Promise<void>;
}

export function createFileCache(
  accountId: string,
  http: HttpClient,
  files: FileAdapter,
): FileCache {
  const directory = `${accountId}/downloads`;
  return {
    async openRemoteFile({ resource, id }, keepsCopy) {
      const path = `${directory}/${id}`;
      const storedUri = keepsCopy && (await files.openFile(path));
      if (storedUri) return storedUri;
      const bytes = await http.downloadFile(`/${resource}/${id}/file`);
      if (keepsCopy)
        await files
          .writeFile(path, bytes)
          .catch((error: unknown) => console.warn('Offline copy was not stored:', error));
      return files.createTemporaryUri(bytes, id);
    },
    deleteCopy: (recordId) => files.deletePath(`${directory}/${recordId}`),
    eraseFiles: () => files.deletePath(directory),
  };
}
