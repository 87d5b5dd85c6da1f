/** An invented grid of streets around Delhi: the edges of the map tiles at one zoom level. */
const GRID_ZOOM = 17;
const MIN_STREET_ZOOM = 11;
const TILE_PX = 256;
/** The grid cell that holds Connaught Place. */
const ORIGIN = { x: 93651, y: 54650 };
const BLOCK_KM = 0.268;

/** Returns the position after `distanceKm` on the square loop with the number `routeIndex`. */
export function getRoutePosition(
  routeIndex: number,
  distanceKm: number,
): { lat: number; lng: number } {
  const sideBlocks = 4 + routeIndex * 2;
  const progress = (distanceKm / BLOCK_KM / sideBlocks) % 4;
  const getOffset = (phase: number): number =>
    Math.max(0, Math.min(1, phase, 3 - phase)) * sideBlocks;
  const x =
    (ORIGIN.x + Math.round(Math.cos(routeIndex * 2) * routeIndex * 5) + getOffset(progress)) /
    2 ** GRID_ZOOM;
  const y =
    (ORIGIN.y + Math.round(Math.sin(routeIndex * 2) * routeIndex * 5) + getOffset(progress - 1)) /
    2 ** GRID_ZOOM;
  const lat = (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI;
  return { lat: Number(lat.toFixed(6)), lng: Number((x * 360 - 180).toFixed(6)) };
}

export function drawTile(zoom: number, tileX: number, tileY: number): string {
  if (zoom < MIN_STREET_ZOOM) return '<svg xmlns="http://www.w3.org/2000/svg"/>';
  // Zoomed out, only every second, fourth, ... street is drawn.
  const cellPx = Math.max(32, TILE_PX * 2 ** (zoom - GRID_ZOOM));
  const [left, top] = [tileX * TILE_PX, tileY * TILE_PX];
  const inset = cellPx / 20;
  let blocks = '';
  for (let column = Math.floor(left / cellPx); column * cellPx < left + TILE_PX; column += 1) {
    for (let row = Math.floor(top / cellPx); row * cellPx < top + TILE_PX; row += 1) {
      const variant = Math.floor(Math.abs(Math.sin(column * 12.9 + row * 78.2)) * 1000) % 14;
      const fill = ['#cfe8cf', '#cfe8cf', '#cfe0f4', '#efe6d8', '#efe6d8'][variant] ?? '#e6e7ee';
      blocks += `<rect x="${column * cellPx - left + inset}" y="${row * cellPx - top + inset}" width="${cellPx - 2 * inset}" height="${cellPx - 2 * inset}" rx="${inset}" fill="${fill}"/>`;
    }
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_PX}" height="${TILE_PX}"><rect width="100%" height="100%" fill="#fff"/>${blocks}</svg>`;
}
