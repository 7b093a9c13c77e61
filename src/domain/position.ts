import type {
  LocationFailure,
  LocationProvider,
  LocationResult,
  Position,
} from '../services/types';
import { resolveWithin } from './async';
import { getEffectiveTime, type OperationTime } from './operations';
import { MINUTE_MS } from './time';

export const POSITION_TIMEOUT_MS = 15_000;
const MAX_FIX_TIME_DIFFERENCE_MS = 2 * MINUTE_MS;
/** Android loses the prompt's answer when it recreates the activity. A later fix would be refused anyway. */
const PERMISSION_TIMEOUT_MS = MAX_FIX_TIME_DIFFERENCE_MS;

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

/** Returns the phone's position at `tapTime`. `POSITION_TIMEOUT_MS` starts after the permission prompt. */
export async function readFreshPosition(
  location: LocationProvider,
  tapTime: OperationTime,
): Promise<LocationResult> {
  const permission = await resolveWithin<'granted' | LocationFailure>(
    location.requestPermission().catch(() => 'unavailable' as const),
    PERMISSION_TIMEOUT_MS,
    'timeout',
  );
  if (permission !== 'granted') {
    return { status: permission };
  }
  const result = await resolveWithin<LocationResult>(
    location.getCurrentPosition().catch(() => ({ status: 'unavailable' })),
    POSITION_TIMEOUT_MS,
    { status: 'timeout' },
  );
  return result.status === 'found' && !isPositionFresh(result.position, tapTime)
    ? { status: 'unavailable' }
    : result;
}
