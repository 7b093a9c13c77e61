import type {
  LocationFailure,
  LocationResult,
  Position,
  Unsubscribe,
} from './types';

/** Shorter than the callers' own timeout, so that an imprecise fix still reaches them. */
export const SEARCH_TIMEOUT_MS = 14_000;
/** How long to wait for a precise fix after an imprecise one. */
export const REFINEMENT_TIMEOUT_MS = 4_000;

const PRECISE_ACCURACY_M = 50;

export interface PositionListener {
  onPosition(position: Position): void;
  /** The source will report nothing more. */
  onFailure(failure: LocationFailure): void;
}

/** Starts reporting current positions to `listener`. */
export type PositionSource = (listener: PositionListener) => Unsubscribe | void;

/** Returns the first precise position from `sources`, or else the most accurate one that arrives in time. */
export function selectPosition(
  sources: PositionSource[],
): Promise<LocationResult> {
  const cleanups: (Unsubscribe | void)[] = [];

  return new Promise<LocationResult>(resolve => {
    let bestPosition: Position | undefined;
    let failureCount = 0;

    function finishSearch(failure: LocationFailure = 'timeout'): void {
      resolve(
        bestPosition
          ? { status: 'found', position: bestPosition }
          : { status: failure },
      );
    }

    function finishSearchAfter(delayMs: number): void {
      const timer = setTimeout(() => finishSearch(), delayMs);
      cleanups.push(() => clearTimeout(timer));
    }

    const listener: PositionListener = {
      onPosition(position) {
        if (!bestPosition || position.accuracyM <= bestPosition.accuracyM) {
          bestPosition = position;
        }
        if (position.accuracyM <= PRECISE_ACCURACY_M) {
          finishSearch();
        } else {
          finishSearchAfter(REFINEMENT_TIMEOUT_MS);
        }
      },
      onFailure(failure) {
        failureCount += 1;
        if (failureCount === sources.length) {
          finishSearch(failure);
        }
      },
    };

    finishSearchAfter(SEARCH_TIMEOUT_MS);
    cleanups.push(...sources.map(startSource => startSource(listener)));
  }).finally(() => cleanups.forEach(cleanup => cleanup?.()));
}
