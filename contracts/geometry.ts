export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_DIAMETER_KM = 12_742;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return EARTH_DIAMETER_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
