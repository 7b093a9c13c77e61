import { POSITION_TIMEOUT_MS, readFreshPosition } from './position';
import { formatInstant, MINUTE_MS } from './time';

const TAP_TIME_MS = Date.parse('2027-01-12T14:00:00Z');
const TAP_TIME = { deviceTime: formatInstant(TAP_TIME_MS), clockOffsetMs: 0 };

function createProvider(fixTimeMs = TAP_TIME_MS) {
  const position = {
    lat: 41.76,
    lng: -72.68,
    accuracyM: 12,
    isMocked: false,
    timeMs: fixTimeMs,
  };
  return {
    requestPermission: async () => 'granted',
    getCurrentPosition: async () => ({ status: 'found', position }),
  };
}

function delayCall(call, delayMs) {
  return () =>
    new Promise(resolve => setTimeout(() => resolve(call()), delayMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('accepts a fix taken at the tap', async () => {
  const result = await readFreshPosition(createProvider(), TAP_TIME);

  expect(result).toMatchObject({ status: 'found', position: { lat: 41.76 } });
});

test("refuses the previous patient's 40-minute-old fix", async () => {
  const provider = createProvider(TAP_TIME_MS - 40 * MINUTE_MS);

  expect(await readFreshPosition(provider, TAP_TIME)).toEqual({
    status: 'unavailable',
  });
});

test('refuses a fix taken long after the tap', async () => {
  const provider = createProvider(TAP_TIME_MS + 20 * MINUTE_MS);

  expect(await readFreshPosition(provider, TAP_TIME)).toEqual({
    status: 'unavailable',
  });
});

test('accepts satellite time on a phone whose clock is an hour ahead', async () => {
  const clockOffsetMs = -60 * MINUTE_MS;
  const provider = createProvider(TAP_TIME_MS + clockOffsetMs);

  const result = await readFreshPosition(provider, {
    ...TAP_TIME,
    clockOffsetMs,
  });

  expect(result.status).toBe('found');
});

test('times out when the platform never answers', async () => {
  const provider = {
    ...createProvider(),
    getCurrentPosition: () => new Promise(() => {}),
  };

  const result = readFreshPosition(provider, TAP_TIME);
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'timeout' });
});

test('does not count the permission prompt towards the timeout', async () => {
  const { requestPermission, getCurrentPosition } = createProvider();
  const provider = {
    requestPermission: delayCall(requestPermission, 10_000),
    getCurrentPosition: delayCall(getCurrentPosition, 10_000),
  };

  const result = readFreshPosition(provider, TAP_TIME);
  await jest.advanceTimersByTimeAsync(20_000);

  expect((await result).status).toBe('found');
});

test('times out when the answer to the permission prompt is lost', async () => {
  const provider = {
    ...createProvider(),
    requestPermission: () => new Promise(() => {}),
  };
  const onResult = jest.fn();

  readFreshPosition(provider, TAP_TIME).then(onResult);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  expect(onResult).toHaveBeenCalledWith({ status: 'timeout' });
});

test('reports a denied permission', async () => {
  const provider = {
    ...createProvider(),
    requestPermission: async () => 'denied',
  };

  expect(await readFreshPosition(provider, TAP_TIME)).toEqual({
    status: 'denied',
  });
});

test.each(['requestPermission', 'getCurrentPosition'])(
  'reports no location when %s rejects',
  async methodName => {
    const provider = {
      ...createProvider(),
      [methodName]: () => Promise.reject(new Error('Native failure')),
    };

    expect(await readFreshPosition(provider, TAP_TIME)).toEqual({
      status: 'unavailable',
    });
  },
);
