import type { Coordinates } from '../services/types';
import { computeDistanceM } from './clockRules';

export interface Circle {
  x: number;
  y: number;
  radius: number;
}

export interface GeofenceLayout {
  geofence: Circle;
  /** One circle per position, whose radius is its accuracy. */
  positions: Circle[];
  scaleBar: { meters: number; length: number };
}

const PADDING = 26;

/** Returns the offset of `position` from `home` in metres. `y` grows southwards, as on a screen. */
function computeOffsetM(home: Coordinates, position: Coordinates) {
  const eastDegrees = ((position.lng - home.lng + 540) % 360) - 180;
  return {
    x:
      Math.sign(eastDegrees) *
      computeDistanceM(home, { lat: home.lat, lng: position.lng }),
    y:
      Math.sign(home.lat - position.lat) *
      computeDistanceM(home, { lat: position.lat, lng: home.lng }),
  };
}

/** Returns the largest of 1, 2, 5, 10, 20, … that does not exceed `value`. */
function roundDownToScaleStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find(step => step * magnitude <= value) ?? 1);
}

/** Fits the geofence and every position's accuracy circle into `size`, at one scale and with north up. */
export function computeGeofenceLayout(
  home: Coordinates,
  geofenceMeters: number,
  positions: (Coordinates & { accuracyM: number | null })[],
  size: { width: number; height: number },
): GeofenceLayout {
  const geofence = { x: 0, y: 0, radius: geofenceMeters };
  const positionCircles = positions.map(position => ({
    ...computeOffsetM(home, position),
    radius: position.accuracyM ?? 0,
  }));
  const circles = [geofence, ...positionCircles];
  const left = Math.min(...circles.map(({ x, radius }) => x - radius));
  const right = Math.max(...circles.map(({ x, radius }) => x + radius));
  const top = Math.min(...circles.map(({ y, radius }) => y - radius));
  const bottom = Math.max(...circles.map(({ y, radius }) => y + radius));
  const scale = Math.min(
    (size.width - 2 * PADDING) / (right - left),
    (size.height - 2 * PADDING) / (bottom - top),
  );
  const scaleCircle = ({ x, y, radius }: Circle): Circle => ({
    x: size.width / 2 + (x - (left + right) / 2) * scale,
    y: size.height / 2 + (y - (top + bottom) / 2) * scale,
    radius: radius * scale,
  });
  const scaleBarMeters = roundDownToScaleStep(size.width / 4 / scale);
  return {
    geofence: scaleCircle(geofence),
    positions: positionCircles.map(scaleCircle),
    scaleBar: { meters: scaleBarMeters, length: scaleBarMeters * scale },
  };
}
