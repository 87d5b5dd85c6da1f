import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generate } from 'selfsigned';

/** Writes a self-signed certificate to `directory` and returns the settings that serve TLS with it. */
export async function createTlsSettings(directory: string): Promise<Record<string, string>> {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
  });
  const settings = {
    TLS_CERT_FILE: path.join(directory, 'cert.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
    TRUSTED_PROXIES: '',
  };
  await mkdir(directory, { recursive: true });
  await Promise.all([
    writeFile(settings.TLS_CERT_FILE, cert),
    writeFile(settings.TLS_KEY_FILE, key),
  ]);
  return settings;
}
