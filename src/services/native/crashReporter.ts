import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { version } from '../../../app.json';
import type { CrashReporter } from '../types';

const ERROR_TYPE_PATTERN = /^\w*Error$/;
const BUNDLE_NAME_PATTERN =
  /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

/** The stack parser also reads the lines of a message as frames, so only frames in the bundle are kept. */
function scrubFrames(frames: Sentry.StackFrame[]): Sentry.StackFrame[] {
  return frames
    .filter(frame => BUNDLE_NAME_PATTERN.test(frame.filename ?? ''))
    .map(frame => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

/** Copies the fields that cannot hold patient data. A message can hold any text, so none is sent. */
function scrubEvent(
  event: Sentry.ErrorEvent,
  hint: { attachments?: unknown[] },
): Sentry.ErrorEvent {
  hint.attachments = [];
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: 'javascript',
    release: event.release,
    environment: event.environment,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: {
      values: event.exception?.values?.map(
        ({ type = '', mechanism, stacktrace }) => ({
          type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
          mechanism: mechanism && {
            type: mechanism.type,
            handled: mechanism.handled,
          },
          stacktrace: { frames: scrubFrames(stacktrace?.frames ?? []) },
        }),
      ),
    },
  };
}

/** Also reports uncaught errors and unhandled rejections. Sentry is never started without `dsn`. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      release: `porchnote@${version}`,
      // The native SDKs bypass `beforeSend`, and store events on disk until they can be sent.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      defaultIntegrations: false,
      integrations: [
        Sentry.reactNativeErrorHandlersIntegration(),
        Sentry.createReactNativeRewriteFrames(),
        Sentry.dedupeIntegration(),
      ],
      beforeSend: scrubEvent,
    });
  }

  return {
    reportError(error) {
      // In a release, the console writes to the system log.
      if (__DEV__) {
        console.error(error);
      }
      if (dsn) {
        Sentry.captureException(error);
      }
    },
  };
}
