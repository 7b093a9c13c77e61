/** A signature is SVG path data of absolute `M`, `L` and `Q` commands in a 600×300 box. */
import { MAX_SIGNATURE_PATH_LENGTH } from './limits';

export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 300;
const MIN_SIGNATURE_EXTENT = 10;

export interface Point {
  x: number;
  y: number;
}

export type SignatureError =
  'signature_invalid' | 'signature_too_small' | 'string_too_long';

function clampCoordinate(value: number, maximum: number): number {
  return Math.min(Math.max(value, 0), maximum);
}

/** Converts a touch on a pad of `padWidth` to the signature's box. A touch outside it moves to the edge. */
export function scaleToSignatureBox({ x, y }: Point, padWidth: number): Point {
  const scale = SIGNATURE_WIDTH / padWidth;
  return {
    x: clampCoordinate(x * scale, SIGNATURE_WIDTH),
    y: clampCoordinate(y * scale, SIGNATURE_HEIGHT),
  };
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns one stroke, smoothed through the midpoints of `points`. A single point is a dot. */
export function buildStrokePath(points: Point[]): string {
  const commands = points.map((point, index) => {
    const previous = points[index - 1];
    if (!previous) {
      return `M${formatPoint(point)}`;
    }
    const midpoint = {
      x: (previous.x + point.x) / 2,
      y: (previous.y + point.y) / 2,
    };
    return `Q${formatPoint(previous)} ${formatPoint(midpoint)}`;
  });
  const lastPoint = points.at(-1);
  return lastPoint ? `${commands.join('')}L${formatPoint(lastPoint)}` : '';
}

/** Returns x, y, x, y, … of every command, or null if `svgPath` is malformed. */
function parsePathCoordinates(svgPath: string): number[] | null {
  if (!/^M[MLQ0-9., ]+$/.test(svgPath)) {
    return null;
  }
  const coordinates: number[] = [];
  for (const command of svgPath.split(/(?=[MLQ])/)) {
    const numbers = (command.match(/[0-9.]+/g) ?? []).map(Number);
    const expectedCount = command.startsWith('Q') ? 4 : 2;
    if (numbers.length !== expectedCount || numbers.some(Number.isNaN)) {
      return null;
    }
    coordinates.push(...numbers);
  }
  return coordinates;
}

function measureRange(values: number[]): { maximum: number; extent: number } {
  const maximum = values.reduce((left, right) => Math.max(left, right));
  const minimum = values.reduce((left, right) => Math.min(left, right));
  return { maximum, extent: maximum - minimum };
}

/** Returns the error code that the server would give for `svgPath`, or null if it is a signature. */
export function findSignatureError(svgPath: string): SignatureError | null {
  if (svgPath.length > MAX_SIGNATURE_PATH_LENGTH) {
    return 'string_too_long';
  }
  const coordinates = parsePathCoordinates(svgPath);
  if (!coordinates) {
    return 'signature_invalid';
  }
  const xRange = measureRange(
    coordinates.filter((_, index) => index % 2 === 0),
  );
  const yRange = measureRange(
    coordinates.filter((_, index) => index % 2 === 1),
  );
  if (xRange.maximum > SIGNATURE_WIDTH || yRange.maximum > SIGNATURE_HEIGHT) {
    return 'signature_invalid';
  }
  return Math.max(xRange.extent, yRange.extent) < MIN_SIGNATURE_EXTENT
    ? 'signature_too_small'
    : null;
}
