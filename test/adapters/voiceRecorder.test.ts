import { createNativeSound } from './support/nativeSound';
import { createVoiceRecorder } from '../../src/platform/native/voiceRecorder';

const FILE_URI = 'file:///app%20data/sound_1.m4a';
const nativeSound = createNativeSound();
nativeSound.startRecorder.mockResolvedValue(FILE_URI);
nativeSound.stopRecorder.mockResolvedValue(FILE_URI);

it('records mono at 24 kbit/s with metering', async () => {
  await createVoiceRecorder().startRecording(jest.fn());

  expect(nativeSound.startRecorder).toHaveBeenLastCalledWith(
    undefined,
    { AudioChannels: 1, AudioSamplingRate: 16000, AudioEncodingBitRate: 24000 },
    true,
  );
});

it.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
  [undefined, 0],
])('reports %s dB as level %s', async (currentMetering, level) => {
  const onProgress = jest.fn();
  await createVoiceRecorder().startRecording(onProgress);
  const [emitProgress] = nativeSound.addRecordBackListener.mock.lastCall;

  emitProgress({ currentPosition: 1200, currentMetering });

  expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 1200, level });
});

it('returns the recorded file as base64', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(Uint8Array.of(0, 128, 255)));
  const recorder = createVoiceRecorder();
  await recorder.startRecording(jest.fn());

  expect(await recorder.stopRecording()).toEqual({
    mimeType: 'audio/mp4',
    contentBase64: 'AID/',
  });
});

it('overwrites the file of the first recording', async () => {
  const recorder = createVoiceRecorder();
  await recorder.startRecording(jest.fn());

  await recorder.startRecording(jest.fn());

  expect(nativeSound.startRecorder.mock.lastCall[0]).toBe(
    '/app data/sound_1.m4a',
  );
});

it('rejects a stop without a recording', async () => {
  nativeSound.stopRecorder.mockResolvedValueOnce('recorder already stopped');

  await expect(createVoiceRecorder().stopRecording()).rejects.toThrow(
    'recorder already stopped',
  );
});

it('stops the recorder again after a failed stop', async () => {
  nativeSound.stopRecorder
    .mockClear()
    .mockRejectedValueOnce(new Error('stop failed'));

  await expect(createVoiceRecorder().stopRecording()).rejects.toThrow(
    'stop failed',
  );

  expect(nativeSound.stopRecorder).toHaveBeenCalledTimes(2);
});
