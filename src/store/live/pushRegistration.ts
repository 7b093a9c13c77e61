import type { Session } from '../../api/sessionStore';
import { PushRegistrationError } from '../../services/push';
import { getRetryDelayMs } from '../../sync/backoff';
import type { StoreDependencies } from '../types';

export interface PushRegistration {
  isRegistered(): boolean;
  stopRegistration(): void;
}

/** Keeps the push gateway registered for the current session while the app is in the foreground. */
export function startPushRegistration({
  engine,
  services: { push, lifecycle },
}: StoreDependencies): PushRegistration {
  let isRegistered = false;
  let isAppActive = true;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let attemptController = new AbortController();

  function cancelAttempt(): void {
    attemptController.abort();
    clearTimeout(retryTimer);
    isRegistered = false;
    push.unregister();
  }

  function scheduleRetry(): void {
    cancelAttempt();
    // The jitter spreads the reconnections of all phones after a server restart.
    const delayMs = getRetryDelayMs(failureCount) * (0.5 + Math.random());
    failureCount += 1;
    retryTimer = setTimeout(restartAttempt, delayMs);
  }

  async function recoverFromRefusal(
    { reason }: PushRegistrationError,
    { user, accessToken }: Session,
  ): Promise<void> {
    if (reason === 'unauthenticated') {
      // A refused refresh ends the session by itself. Any other failure is retried with the next attempt.
      await engine.api
        .refreshTokens(user.uid, accessToken)
        .catch(() => undefined);
    } else if (reason === 'forbidden') {
      await engine.refreshAgenda();
    }
  }

  async function restartAttempt(): Promise<void> {
    cancelAttempt();
    const session = engine.session.getValue();
    if (!isAppActive || !session?.organisation) {
      return;
    }
    attemptController = new AbortController();
    const { signal } = attemptController;
    try {
      await push.register({
        accessToken: session.accessToken,
        orgId: session.organisation.id,
      });
      isRegistered = !signal.aborted;
      failureCount = 0;
    } catch (error) {
      if (error instanceof PushRegistrationError) {
        await recoverFromRefusal(error, session);
      }
      if (!signal.aborted) {
        scheduleRetry();
      }
    }
  }

  const subscriptions = [
    push.onMessage(({ kind }) => kind === 'disconnection' && scheduleRetry()),
    engine.isReachable.subscribe(
      isReachable => isReachable && restartAttempt(),
    ),
    lifecycle.subscribe(isActive => {
      isAppActive = isActive;
      restartAttempt();
    }),
  ];
  restartAttempt();

  return {
    isRegistered: () => isRegistered,
    stopRegistration: () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      cancelAttempt();
    },
  };
}
