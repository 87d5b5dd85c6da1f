import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const markSvg = await readFile('assets/mark.svg', 'utf8');
/** Android masks an adaptive icon to its central two thirds and supplies the background itself. */
const adaptiveSvg = markSvg
  .replace(/<rect id="background".*?>/, '')
  .replace('viewBox="0 0 128 128"', 'viewBox="-36 -36 200 200"');

const ICONS: [filePath: string, sizePx: number, svg: string][] = [
  ['assets/images/icon.png', 1024, markSvg],
  ['assets/images/adaptive-icon.png', 1024, adaptiveSvg],
  ['assets/images/logo.png', 256, markSvg.replace('<rect ', '<rect rx="28" ')],
  ['public/icon-192.png', 192, markSvg],
  ['public/icon-512.png', 512, markSvg],
];

for (const [filePath, sizePx, svg] of ICONS) {
  await sharp(Buffer.from(svg), { density: 600 })
    .resize(sizePx)
    .png({ palette: true })
    .toFile(filePath);
}
