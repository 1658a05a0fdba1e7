export interface Point {
  lat: number;
  lng: number;
}

export interface MaybePoint {
  lat: number | null;
  lng: number | null;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

export function hasPoint<T extends MaybePoint>(place: T): place is T & Point {
  return place.lat !== null && place.lng !== null;
}

export function kmBetween(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const chord = north ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}
