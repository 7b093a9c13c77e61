import type { Phone } from './Phone';

/**
 * Leaves every later API request of `phone` unanswered.
 * The returned list collects the URLs of those that the app abandons, as it does on a timeout.
 */
export async function stallRequests({ page }: Phone): Promise<string[]> {
  const stalledRequests = new Set<unknown>();
  const abandonedUrls: string[] = [];
  await page.route('**/api/**', route => stalledRequests.add(route.request()));
  page.on('requestfailed', request => {
    if (stalledRequests.has(request)) {
      abandonedUrls.push(request.url());
    }
  });
  // A restart also ends the requests of the previous process.
  page.on('framenavigated', () => {
    stalledRequests.clear();
    abandonedUrls.length = 0;
  });
  return abandonedUrls;
}
