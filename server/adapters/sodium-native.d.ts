/** The secretstream API of sodium-native 5. The published typings describe version 2. */
declare module 'sodium-native' {
  const sodium: {
    crypto_secretstream_xchacha20poly1305_ABYTES: number;
    crypto_secretstream_xchacha20poly1305_HEADERBYTES: number;
    crypto_secretstream_xchacha20poly1305_STATEBYTES: number;
    crypto_secretstream_xchacha20poly1305_TAG_FINAL: number;
    crypto_secretstream_xchacha20poly1305_TAG_MESSAGE: number;
    crypto_secretstream_xchacha20poly1305_init_push(
      state: Buffer,
      header: Buffer,
      key: Buffer,
    ): void;
    crypto_secretstream_xchacha20poly1305_init_pull(
      state: Buffer,
      header: Buffer,
      key: Buffer,
    ): void;
    crypto_secretstream_xchacha20poly1305_push(
      state: Buffer,
      ciphertext: Buffer,
      plaintext: Buffer,
      additionalData: null,
      tag: number,
    ): number;
    /** Throws when `ciphertext` fails authentication. */
    crypto_secretstream_xchacha20poly1305_pull(
      state: Buffer,
      plaintext: Buffer,
      tag: Buffer,
      ciphertext: Buffer,
      additionalData: null,
    ): number;
  };
  export default sodium;
}
