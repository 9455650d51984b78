import { getPhoneState, subscribeToAirplaneMode } from './phoneStore';

/** A request for an unregistered blob URL fails with a network error, inside the browser. */
const UNREACHABLE_URL = `blob:${window.location.origin}/airplane-mode`;

/** The preview server's own origin stays reachable, because the panel uses it. */
function isBackendUrl(url: string | URL): boolean {
  const { protocol, origin } = new URL(url, window.location.href);
  return protocol.startsWith('http') && origin !== window.location.origin;
}

export function isBlockedByAirplaneMode(url: string | URL): boolean {
  return getPhoneState().settings.isAirplaneModeOn && isBackendUrl(url);
}

function interceptFetch(): void {
  const sendRequest = window.fetch;
  window.fetch = (input: RequestInfo | URL, options?: RequestInit) =>
    isBlockedByAirplaneMode(input instanceof Request ? input.url : input)
      ? Promise.reject(new TypeError('Failed to fetch: airplane mode is on'))
      : sendRequest(input, options);
}

function interceptXmlHttpRequest(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method: string, url: string | URL): void {
      super.open(method, isBlockedByAirplaneMode(url) ? UNREACHABLE_URL : url);
    }
  };
}

/** Fails this window's requests to the emulators while airplane mode is on. */
export function enforceAirplaneMode(): void {
  interceptFetch();
  interceptXmlHttpRequest();
  // On either event, Firestore closes its open streams and tries to reconnect.
  subscribeToAirplaneMode(isAirplaneModeOn =>
    window.dispatchEvent(new Event(isAirplaneModeOn ? 'offline' : 'online')),
  );
}
