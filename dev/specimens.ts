/** Generated documents, each marked as a specimen. */
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp, { type Sharp } from 'sharp';

export function drawSpecimenCard(title: string, widthPx = 1000): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${widthPx * 0.75}" viewBox="0 0 400 300" font-family="sans-serif">
    <rect width="400" height="300" fill="#b9a88f"/>
    <rect x="24" y="40" width="352" height="220" rx="12" fill="#f5f7ff"/>
    <text x="44" y="78" font-size="20" font-weight="bold" fill="#312e81">${title}</text>
    <rect x="44" y="98" width="80" height="100" rx="6" fill="#c7d2fe"/>
    <circle cx="84" cy="136" r="18" fill="#818cf8"/><path d="M54 198a30 34 0 0 1 60 0z" fill="#818cf8"/>
    <text x="140" y="134" font-size="36" font-weight="bold" fill="#b91c1c">SPECIMEN</text>
    <text x="140" y="176" font-size="18" fill="#1f2937">XXXX XXXX 0000</text>
    <text x="44" y="232" font-size="5" fill="#1f2937">Generated for testing. This is not an identity document and describes no person. 0123456789</text>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** Returns a JPEG with sensor noise, which makes it compress like a camera's photo. */
export async function createSpecimenPhoto(title: string, widthPx: number): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 235, sigma: 8 } as const;
  const create = {
    width: widthPx,
    height: widthPx * 0.75,
    channels: 3,
    background: 'white',
    noise,
  } as const;
  return drawSpecimenCard(title, widthPx)
    .composite([{ input: { create }, blend: 'multiply' }])
    .jpeg({ quality: 92 })
    .toBuffer();
}

export function createSpecimenPdf(title: string, userPassword?: string): Promise<Buffer> {
  const document = new PDFDocument({ size: 'A4', userPassword });
  document.fontSize(40).fillColor('#b91c1c').text('SPECIMEN');
  document.fontSize(24).fillColor('black').text(title).moveDown();
  document.fontSize(14).text('Generated for testing. This document binds nobody.');
  document.addPage().text('Second page');
  document.end();
  return buffer(document);
}

/** Pads `content` with zero bytes, which JPEG and PDF readers ignore, to exactly `sizeBytes`. */
export function padFile(content: Buffer, sizeBytes: number): Buffer {
  return Buffer.concat([content], sizeBytes);
}
