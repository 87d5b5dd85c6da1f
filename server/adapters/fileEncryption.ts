/**
 * File format 1: the bytes `TPH1`, a libsodium secretstream header, then XChaCha20-Poly1305
 * messages of 64 KiB of plaintext each. The last message is shorter, possibly empty, and tagged final.
 */
import type { FileHandle } from 'node:fs/promises';
import sodium from 'sodium-native';

const MAGIC = Buffer.from('TPH1');
const CHUNK_BYTES = 64 * 1024;
const {
  crypto_secretstream_xchacha20poly1305_ABYTES: OVERHEAD_BYTES,
  crypto_secretstream_xchacha20poly1305_HEADERBYTES: HEADER_BYTES,
  crypto_secretstream_xchacha20poly1305_STATEBYTES: STATE_BYTES,
  crypto_secretstream_xchacha20poly1305_TAG_FINAL: TAG_FINAL,
  crypto_secretstream_xchacha20poly1305_TAG_MESSAGE: TAG_MESSAGE,
} = sodium;

export async function writeEncrypted(
  file: FileHandle,
  key: Buffer,
  content: AsyncIterable<Buffer>,
): Promise<void> {
  const state = Buffer.alloc(STATE_BYTES);
  const header = Buffer.alloc(HEADER_BYTES);
  sodium.crypto_secretstream_xchacha20poly1305_init_push(state, header, key);
  await file.appendFile(Buffer.concat([MAGIC, header]));

  const plaintext = Buffer.allocUnsafe(CHUNK_BYTES);
  const ciphertext = Buffer.allocUnsafe(CHUNK_BYTES + OVERHEAD_BYTES);
  let bufferedBytes = 0;

  async function flushMessage(tag: number): Promise<void> {
    const message = ciphertext.subarray(0, bufferedBytes + OVERHEAD_BYTES);
    sodium.crypto_secretstream_xchacha20poly1305_push(
      state,
      message,
      plaintext.subarray(0, bufferedBytes),
      null,
      tag,
    );
    bufferedBytes = 0;
    await file.appendFile(message);
  }

  for await (const chunk of content) {
    for (let offset = 0; offset < chunk.length;) {
      const copiedBytes = chunk.copy(plaintext, bufferedBytes, offset);
      offset += copiedBytes;
      bufferedBytes += copiedBytes;
      if (bufferedBytes === CHUNK_BYTES) await flushMessage(TAG_MESSAGE);
    }
  }
  await flushMessage(TAG_FINAL);
}

/** Yields a chunk only after the next one is authenticated, so an altered file is never complete. */
export async function* readDecrypted(file: FileHandle, key: Buffer): AsyncGenerator<Buffer, void> {
  const state = Buffer.alloc(STATE_BYTES);
  const { buffer: prefix } = await file.read({ buffer: Buffer.alloc(MAGIC.length + HEADER_BYTES) });
  if (!prefix.subarray(0, MAGIC.length).equals(MAGIC))
    throw new Error('Unknown encrypted file format');
  sodium.crypto_secretstream_xchacha20poly1305_init_pull(state, prefix.subarray(MAGIC.length), key);

  const ciphertext = Buffer.allocUnsafe(CHUNK_BYTES + OVERHEAD_BYTES);
  const tag = Buffer.alloc(1);
  let [plaintext, sparePlaintext] = [
    Buffer.allocUnsafe(CHUNK_BYTES),
    Buffer.allocUnsafe(CHUNK_BYTES),
  ];
  let previousChunk: Buffer | undefined;
  do {
    const { bytesRead } = await file.read({ buffer: ciphertext });
    if (bytesRead < OVERHEAD_BYTES) throw new Error('Encrypted file is truncated');
    const chunk = plaintext.subarray(0, bytesRead - OVERHEAD_BYTES);
    sodium.crypto_secretstream_xchacha20poly1305_pull(
      state,
      chunk,
      tag,
      ciphertext.subarray(0, bytesRead),
      null,
    );
    if (previousChunk) yield previousChunk;
    previousChunk = chunk;
    [plaintext, sparePlaintext] = [sparePlaintext, plaintext];
  } while (tag[0] !== TAG_FINAL);
  yield previousChunk;
}
