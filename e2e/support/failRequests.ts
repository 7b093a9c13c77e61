import type { Phone } from './Phone';

/** Answers later requests to `urlPattern` with the server's 500 reply. */
export async function failRequests(
  { page }: Phone,
  urlPattern: string | RegExp,
  serverClockOffsetMs = 0,
) {
  await page.route(urlPattern, route =>
    route.fulfill({
      status: 500,
      headers: { 'X-Server-Time': String(Date.now() + serverClockOffsetMs) },
      json: { code: 'internal_error', message: 'Injected failure' },
    }),
  );
}

/** Overwrites `fields` in the body of later requests to `urlPattern`, so that the real server rejects them. */
export async function corruptRequests(
  { page }: Phone,
  urlPattern: string,
  fields: object,
) {
  await page.route(urlPattern, route =>
    route.continue({
      postData: { ...route.request().postDataJSON(), ...fields },
    }),
  );
}
