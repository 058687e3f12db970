export const EARTH_RADIUS_KM = 6371.0088;

export const toRadians = degrees => (degrees * Math.PI) / 180;

// Great-circle distance between two {lat, lon} spots.
export function distanceKm(from, to) {
  const halfChord =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}
