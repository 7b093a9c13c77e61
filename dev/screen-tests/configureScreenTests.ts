import { configure } from '@testing-library/react-native';

/** Call this once at the top of a test file that renders the whole app. */
export function configureScreenTests(): void {
  // The first render transforms React Native's lazily required modules.
  jest.setTimeout(180_000);
  configure({ asyncUtilTimeout: 60_000 });

  beforeEach(() => {
    // HTTP responses update the store at any time, which no `act` call can enclose.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    // The app's timers would keep Jest from exiting. These fake timers follow real time, and
    // `waitFor` must not advance them, or requests would time out.
    process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: [
        'Date',
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
      ],
    });
  });
}
