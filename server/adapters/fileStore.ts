export interface FileStore {
  /** Resolves with the new file's key once it is durable. A failed write leaves no file. */
  writeFile(content: AsyncIterable<Buffer>): Promise<string>;
  /** Fails before its last byte when the file was altered. A chunk is valid until the next is read. */
  readFile(fileKey: string): AsyncIterable<Buffer>;
  deleteFile(fileKey: string): Promise<void>;
  /** Rejects when the store is missing or not writable. */
  getFreeBytes(): Promise<number>;
  /** Yields batches of the keys of files, complete or partial, last written before `cutoffMs`. */
  listFileKeys(cutoffMs: number): AsyncIterable<string[]>;
}
