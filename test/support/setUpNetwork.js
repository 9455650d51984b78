const { LOOPBACK_HOST } = require('../../dev/environments');

// Firestore's WebChannel transport needs both globals.
global.self = global;
global.XMLHttpRequest = require('xhr2');

// After a transport error, Firestore requests an outside image.
const fetchFromNetwork = global.fetch;
global.fetch = async (resource, options) => {
  const { hostname } = new URL(resource.url ?? resource);
  if (hostname !== LOOPBACK_HOST) {
    throw new TypeError(
      `Tests may fetch only from ${LOOPBACK_HOST}, received ${hostname}`,
    );
  }
  return fetchFromNetwork(resource, options);
};

// WebChannel never clears the timer of the request that closes a channel, and Jest would wait for it.
const WEBCHANNEL_TIMEOUT_MS = 45_000;
const startTimer = global.setTimeout;
global.setTimeout = (callback, delayMs, ...callbackArguments) => {
  const timer = startTimer(callback, delayMs, ...callbackArguments);
  return delayMs >= WEBCHANNEL_TIMEOUT_MS ? timer.unref() : timer;
};
