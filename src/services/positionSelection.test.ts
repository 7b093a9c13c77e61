import {
  type PositionListener,
  REFINEMENT_TIMEOUT_MS,
  SEARCH_TIMEOUT_MS,
  selectPosition,
} from './positionSelection';

function buildPosition(accuracyM: number) {
  return { lat: 41.76, lng: -72.68, accuracyM, isMocked: false, timeMs: 0 };
}

function startSearch() {
  const listeners: PositionListener[] = [];
  const stopSource = jest.fn();
  const startSource = (listener: PositionListener) => {
    listeners.push(listener);
    return stopSource;
  };
  const result = selectPosition([startSource, startSource]);
  const [satellites, network] = listeners;
  return { result, satellites, network, stopSource };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns a precise position without waiting', async () => {
  const { result, satellites, network } = startSearch();

  network.onPosition(buildPosition(900));
  satellites.onPosition(buildPosition(8));

  expect(await result).toEqual({ status: 'found', position: buildPosition(8) });
});

test('returns the most accurate position when no precise one follows', async () => {
  const { result, satellites, network } = startSearch();

  network.onPosition(buildPosition(120));
  satellites.onPosition(buildPosition(2000));
  jest.advanceTimersByTime(REFINEMENT_TIMEOUT_MS);

  expect(await result).toMatchObject({ position: { accuracyM: 120 } });
});

test('uses the other source when one fails', async () => {
  const { result, satellites, network } = startSearch();

  satellites.onFailure('unavailable');
  network.onPosition(buildPosition(30));

  expect(await result).toMatchObject({ status: 'found' });
});

test('fails without waiting when every source fails', async () => {
  const { result, satellites, network } = startSearch();

  satellites.onFailure('unavailable');
  network.onFailure('unavailable');

  expect(await result).toEqual({ status: 'unavailable' });
});

test('times out when no source answers', async () => {
  const { result } = startSearch();

  jest.advanceTimersByTime(SEARCH_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'timeout' });
});

test('stops every source once it has a result', async () => {
  const { result, satellites, stopSource } = startSearch();

  satellites.onPosition(buildPosition(8));
  await result;

  expect(stopSource).toHaveBeenCalledTimes(2);
});
