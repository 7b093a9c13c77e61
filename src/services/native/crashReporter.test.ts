import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

const PATIENT_NAME = 'Eleanor Whitfield';
const HERMES_FRAME = '    at saveNote (address at index.android.bundle:1:4200)';

/** Receives what the SDK really sends. */
const sentryServer = { dsn: '', isReachable: true, envelopes: [] };
const httpServer = createServer(async (request, response) => {
  if (!sentryServer.isReachable) {
    request.socket.destroy();
    return;
  }
  sentryServer.envelopes.push(await readText(request));
  response.writeHead(200, { Connection: 'close' }).end('{}');
});

function buildError(message: string, properties = {}) {
  return Object.assign(new Error(message), {
    stack: `Error: ${message}\n${HERMES_FRAME}`,
    ...properties,
  });
}

async function waitForEnvelopes() {
  await Sentry.flush();
  return sentryServer.envelopes;
}

beforeAll(async () => {
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  sentryServer.dsn = `http://key@127.0.0.1:${httpServer.address().port}/1`;
  jest.spyOn(console, 'error').mockImplementation();
  // React Native's own handler, which Sentry calls after its own, would rethrow.
  ErrorUtils.setGlobalHandler(() => undefined);
});

beforeEach(() => {
  Object.assign(sentryServer, { isReachable: true, envelopes: [] });
});

afterAll(() => once(httpServer.close(), 'close'));

test('does not start Sentry without a DSN', () => {
  const previousClient = Sentry.getClient();

  createCrashReporter('').reportError(buildError('Failed'));

  expect(Sentry.getClient()).toBe(previousClient);
});

test('sends the type and the stack of an error', async () => {
  const { reportError } = createCrashReporter(sentryServer.dsn);

  reportError(buildError('Failed', { name: 'TypeError' }));

  const [envelope] = await waitForEnvelopes();
  expect(JSON.parse(envelope.split('\n')[2]).exception.values).toMatchObject([
    { type: 'TypeError', stacktrace: { frames: [{ function: 'saveNote' }] } },
  ]);
});

test.each([
  ['its message', buildError(`No chart for ${PATIENT_NAME}`)],
  ['a message line', buildError(`Fell\n at ${PATIENT_NAME} (home.txt:9:30)`)],
  ['its name', buildError('Failed', { name: PATIENT_NAME })],
  ['its cause', buildError('Failed', { cause: new Error(PATIENT_NAME) })],
  ['a thrown string', PATIENT_NAME],
  ['a thrown object', { [PATIENT_NAME]: { name: PATIENT_NAME } }],
])('omits a patient name in %s', async (_location, error) => {
  createCrashReporter(sentryServer.dsn).reportError(error);

  expect(await waitForEnvelopes()).toEqual([
    expect.not.stringContaining('Whitfield'),
  ]);
});

test('omits log lines, route parameters, the user and attachments', async () => {
  const { reportError } = createCrashReporter(sentryServer.dsn);

  Sentry.withScope(scope => {
    console.error(`Opened ${PATIENT_NAME}`);
    scope.addBreadcrumb({ category: 'navigation', data: { to: PATIENT_NAME } });
    scope.setContext('route', { params: { patientName: PATIENT_NAME } });
    scope.setTransactionName(PATIENT_NAME);
    scope.setTag('patient', PATIENT_NAME);
    scope.setUser({ username: PATIENT_NAME });
    scope.addAttachment({ filename: 'photo.jpg', data: PATIENT_NAME });
    reportError(buildError('Failed'));
  });

  expect(await waitForEnvelopes()).toEqual([
    expect.not.stringContaining('Whitfield'),
  ]);
});

test('sends an uncaught error without its message', async () => {
  createCrashReporter(sentryServer.dsn);

  await ErrorUtils.getGlobalHandler()(buildError(PATIENT_NAME), true);

  const [envelope] = await waitForEnvelopes();
  expect(envelope).toContain('"level":"fatal"');
  expect(envelope).not.toContain('Whitfield');
});

test('drops an event when Sentry is unreachable', async () => {
  const { reportError } = createCrashReporter(sentryServer.dsn);
  sentryServer.isReachable = false;
  reportError(buildError('Failed', { name: 'RangeError' }));
  await Sentry.flush();

  sentryServer.isReachable = true;
  reportError(buildError('Failed', { name: 'TypeError' }));

  expect(await waitForEnvelopes()).toEqual([
    expect.stringContaining('TypeError'),
  ]);
});
