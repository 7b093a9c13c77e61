import type { Counter } from './Counter';
import type { SeededRandom } from './SeededRandom';

const FAULT_PROBABILITY = 0.2;

const NETWORK_FAULTS = [
  'lost_request',
  'lost_reply',
  'concurrent_duplicate',
  'late_duplicate',
  'error_before_commit',
  'error_after_commit',
  'captive_portal',
] as const;

function buildServerErrorResponse(): Response {
  return Response.json(
    { code: 'server_error', message: 'Injected failure' },
    { status: 503, headers: { 'X-Server-Time': String(Date.now()) } },
  );
}

/** Passes one phone's requests to the real server, and injects a fault into some. */
export class FaultyNetwork {
  private isFaulty = true;
  private readonly expiredAuthorizations = new Set<string | null>();
  private readonly lateDuplicates: (() => Promise<Response>)[] = [];
  private readonly deliveries: Promise<unknown>[] = [];

  constructor(
    private readonly random: SeededRandom,
    private readonly faultCounter: Counter,
    private readonly shouldStripIdempotencyKey: boolean,
  ) {}

  /** Makes the server answer 401 to `accessToken`. */
  expireToken(accessToken: string): void {
    this.expiredAuthorizations.add(`Bearer ${accessToken}`);
  }

  stopFaults(): void {
    this.isFaulty = false;
  }

  /** Waits for the requests of killed processes, then delivers the duplicates that were held back. */
  async finishDeliveries(): Promise<void> {
    await Promise.allSettled(this.deliveries);
    await Promise.all(this.lateDuplicates.map(deliver => deliver()));
  }

  async sendRequest(url: string, init: RequestInit): Promise<Response> {
    const deliver = () => this.deliverRequest(url, init);
    if (!this.isFaulty || !this.random.drawBoolean(FAULT_PROBABILITY)) {
      return deliver();
    }
    const fault = this.random.pickItem(NETWORK_FAULTS);
    this.faultCounter.incrementCount(fault);
    switch (fault) {
      case 'lost_request':
        throw new TypeError('The request was lost');
      case 'lost_reply':
        await deliver();
        throw new TypeError('The reply was lost');
      case 'concurrent_duplicate':
        return (await Promise.all([deliver(), deliver()]))[1];
      case 'late_duplicate':
        this.lateDuplicates.push(deliver);
        return deliver();
      case 'error_before_commit':
        return buildServerErrorResponse();
      case 'error_after_commit':
        await deliver();
        return buildServerErrorResponse();
      case 'captive_portal':
        return new Response('<html>Sign in to Wi-Fi</html>');
    }
  }

  private deliverRequest(url: string, init: RequestInit): Promise<Response> {
    const headers = new Headers(init.headers);
    if (this.expiredAuthorizations.has(headers.get('Authorization'))) {
      headers.set('Authorization', 'Bearer expired');
    }
    if (this.shouldStripIdempotencyKey) {
      headers.delete('Idempotency-Key');
    }
    // Reading the body frees the connection, also when the reply is then dropped.
    const delivery = fetch(url, { ...init, headers }).then(
      async response => new Response(await response.text(), response),
    );
    this.deliveries.push(delivery);
    return delivery;
  }
}
