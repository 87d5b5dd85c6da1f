import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Bytes, FileAdapter } from '../types';

const PERSISTENT_DIRECTORY = 'accounts';
const TEMPORARY_DIRECTORY = 'temporary';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function writeTemporaryFile(bytes: Bytes, name: string): File {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY, randomUUID(), name);
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

export function createPhoneFiles(): FileAdapter {
  // Removes the files of a viewer that was open when the app was killed.
  deleteIfPresent(new Directory(Paths.cache, TEMPORARY_DIRECTORY));

  return {
    async writeFile(path, bytes) {
      const destination = new File(Paths.document, PERSISTENT_DIRECTORY, path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      // Moving a complete file into position means that a crash never leaves a partial one at `path`.
      await writeTemporaryFile(bytes, 'partial').move(destination, { overwrite: true });
    },
    async openFile(path) {
      const file = new File(Paths.document, PERSISTENT_DIRECTORY, path);
      return file.exists ? file.uri : null;
    },
    async deletePath(path) {
      deleteIfPresent(new File(Paths.document, PERSISTENT_DIRECTORY, path));
      deleteIfPresent(new Directory(Paths.document, PERSISTENT_DIRECTORY, path));
    },
    readBytes: (uri) => new File(uri).bytes(),
    createTemporaryUri: async (bytes, name) => writeTemporaryFile(bytes, name).uri,
    releaseUri(uri) {
      if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
    },
    async appendToForm(form, { uri, name, mimeType }) {
      // React Native's FormData streams the file that such an object names.
      form.append('file', { uri, name, type: mimeType } as unknown as Blob);
    },
    exportFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  };
}
