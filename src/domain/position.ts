import type {
  LocationProvider,
  LocationResult,
  Position,
} from '../services/types';
import { getEffectiveTime, type OperationTime } from './operations';
import { MINUTE_MS } from './time';

export const POSITION_TIMEOUT_MS = 15_000;
const MAX_FIX_TIME_DIFFERENCE_MS = 2 * MINUTE_MS;

/** A fix is stamped by the phone's clock or by the satellites, so it can match either time of the tap. */
function isPositionFresh(
  { timeMs }: Position,
  tapTime: OperationTime,
): boolean {
  return [tapTime.deviceTime, getEffectiveTime(tapTime)].some(
    instant =>
      Math.abs(timeMs - Date.parse(instant)) <= MAX_FIX_TIME_DIFFERENCE_MS,
  );
}

function readPositionWithTimeout(
  location: LocationProvider,
): Promise<LocationResult> {
  return new Promise(resolve => {
    const timer = setTimeout(
      () => resolve({ status: 'timeout' }),
      POSITION_TIMEOUT_MS,
    );
    location
      .getCurrentPosition()
      .then(resolve, () => resolve({ status: 'unavailable' }))
      .finally(() => clearTimeout(timer));
  });
}

/** Returns the phone's position at `tapTime`. The timeout starts after the permission prompt. */
export async function readFreshPosition(
  location: LocationProvider,
  tapTime: OperationTime,
): Promise<LocationResult> {
  const permission = await location
    .requestPermission()
    .catch(() => 'unavailable' as const);
  if (permission !== 'granted') {
    return { status: permission };
  }
  const result = await readPositionWithTimeout(location);
  return result.status === 'found' && !isPositionFresh(result.position, tapTime)
    ? { status: 'unavailable' }
    : result;
}
