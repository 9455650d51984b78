import { MINUTE_MS } from '@pipit/domain/limits';
import { createLocalDependencies } from '../../../dev/backend/localDependencies';
import { getFunctionsUrl } from '../../../dev/environments';
import { WORKER_ENVIRONMENT } from '../../support/environments';
import { createVoiceClipUrl } from '../../../functions/src/media/createVoiceClipUrl';
import { getGuardianshipRef } from '../../../functions/src/runtime/references';
import { auth, firestore } from '../../support/fixtures/admin';
import { expectErrorCode } from '../support/expectFailure';
import { createBoundWatch, type BoundWatch } from '../support/fixtures';
import { buildInvocation } from '../support/invocation';

// getVoiceClip is called over HTTP, so these tests use the project of the emulated functions.
const dependencies = createLocalDependencies(
  firestore,
  auth,
  WORKER_ENVIRONMENT.ports.smtp,
);

const CONTENT = Buffer.from([0, 1, 2, 253, 254, 255]);

let watch: BoundWatch;

beforeEach(async () => {
  watch = await createBoundWatch(dependencies);
  await watch.watchRef
    .collection('messages')
    .doc('voice')
    .set({ audioUri: 'media/clip' });
  await storeClip('audio/mp4');
});

function storeClip(mimeType: string) {
  return watch.watchRef
    .collection('media')
    .doc('clip')
    .set({ mimeType, contentBase64: CONTENT.toString('base64') });
}

async function createUrl({ messageId = 'voice', createdAt = Date.now() } = {}) {
  const { url } = await createVoiceClipUrl(
    { ...dependencies, getCurrentTime: () => createdAt },
    buildInvocation(watch.primaryId, { watchId: watch.watchId, messageId }),
  );
  return url;
}

async function fetchClip(url: string, headers: Record<string, string> = {}) {
  const response = await fetch(
    `${getFunctionsUrl(WORKER_ENVIRONMENT)}/${url}`,
    {
      headers,
    },
  );
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    bytes: [...new Uint8Array(await response.arrayBuffer())],
  };
}

it('returns the recorded bytes, uncached and with their audio type', async () => {
  expect(await fetchClip(await createUrl())).toMatchObject({
    status: 200,
    headers: {
      'content-type': 'audio/mp4',
      'cache-control': 'private, no-store',
      'x-content-type-options': 'nosniff',
    },
    bytes: [0, 1, 2, 253, 254, 255],
  });
});

it.each([
  ['bytes=0-1', 206, 'bytes 0-1/6', [0, 1]],
  ['bytes=4-', 206, 'bytes 4-5/6', [254, 255]],
  ['bytes=-1', 206, 'bytes 5-5/6', [255]],
  ['bytes=6-', 416, 'bytes */6', []],
])(
  'answers Range: %s with %i and %s',
  async (range, status, contentRange, bytes) => {
    expect(await fetchClip(await createUrl(), { range })).toMatchObject({
      status,
      headers: { 'content-range': contentRange },
      bytes,
    });
  },
);

it.each([
  ['audio/webm;codecs=opus', 'audio/webm'],
  ['text/html', 'application/octet-stream'],
  ['audio/mp4, text/html', 'application/octet-stream'],
])('serves a clip of type %s as %s', async (mimeType, expected) => {
  await storeClip(mimeType);

  const { headers } = await fetchClip(await createUrl());

  expect(headers['content-type']).toBe(expected);
});

it.each([
  'getVoiceClip',
  'getVoiceClip?token=unknown',
  'getVoiceClip?token=a&token=b',
])('refuses %s', async url => {
  expect(await fetchClip(url)).toMatchObject({ status: 403 });
});

it('refuses a token after 5 min', async () => {
  const url = await createUrl({ createdAt: Date.now() - 5 * MINUTE_MS });

  expect(await fetchClip(url)).toMatchObject({ status: 403 });
});

it('refuses the token of a guardian who has since been removed', async () => {
  const url = await createUrl();
  await getGuardianshipRef(watch.watchRef, watch.primaryId).update({
    state: 'removed',
  });

  expect(await fetchClip(url)).toMatchObject({ status: 403 });
});

it('creates no URL for an unknown message', async () => {
  await expectErrorCode(createUrl({ messageId: 'unknown' }), 'not-found');
});
