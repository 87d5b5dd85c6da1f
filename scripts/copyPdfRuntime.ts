import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const PACKAGE_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);
/** The two decoders handle scans (JBIG2) and the photo in an e-Aadhaar (JPEG 2000). */
const RUNTIME_FILES = ['legacy/build/pdf.worker.min.mjs', 'wasm/jbig2.wasm', 'wasm/openjpeg.wasm'];

/** Copies the files that pdf.js loads by URL into `publicDirectory`. */
export async function copyPdfRuntime(publicDirectory: string): Promise<void> {
  for (const file of RUNTIME_FILES) {
    await cp(
      path.join(PACKAGE_DIRECTORY, file),
      path.join(publicDirectory, 'pdfjs', path.basename(file)),
    );
  }
}
