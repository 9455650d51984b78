import type { Page } from 'playwright-core';

/**
 * Records the page's Firestore listen channels, and returns a function that
 * terminates them. The emulator keeps a closed page's listeners, and runs their
 * queries again at every later commit.
 */
export function trackFirestoreChannels(page: Page) {
  const urlsBySessionId = new Map<string, URL>();
  page.on('response', response => {
    const url = new URL(response.url());
    const sessionId = url.searchParams.get('SID');
    if (url.pathname.endsWith('/Listen/channel') && sessionId) {
      url.searchParams.set('TYPE', 'terminate');
      url.searchParams.set('RID', '1');
      urlsBySessionId.set(sessionId, url);
    }
  });
  return () =>
    Promise.all(
      [...urlsBySessionId.values()].map(url => fetch(url, { method: 'POST' })),
    );
}
