import { downsampleLevels } from '@pipit/domain/waveform';
import { startCapture } from '../../../src/hooks/messages/voiceCapture';

const CLIP = { mimeType: 'audio/mp4', contentBase64: 'Y2xpcA==' };

function startFakeCapture(
  startRecording = jest.fn().mockResolvedValue(undefined),
) {
  const stopRecording = jest.fn().mockResolvedValue(CLIP);
  const capture = startCapture({ startRecording, stopRecording }, () => {});
  return {
    ...capture,
    stopRecording,
    reportProgress: startRecording.mock.calls[0][0],
  };
}

it('returns the clip with its duration and the measured levels', async () => {
  const { reportProgress, stopCapture, result } = startFakeCapture();

  reportProgress({ elapsedMs: 1000, level: 0.251 });
  reportProgress({ elapsedMs: 2100, level: 0.8 });
  stopCapture();

  expect(await result).toEqual({
    clip: CLIP,
    durationS: 2,
    levels: [0.25, 0.8],
  });
});

it('stops by itself at 15 s', async () => {
  const { reportProgress, result } = startFakeCapture();

  reportProgress({ elapsedMs: 15_600, level: 0.5 });

  expect((await result).durationS).toBe(15);
});

it('stops the recorder once when stopCapture is called twice during start-up', async () => {
  const { stopCapture, stopRecording, result } = startFakeCapture();

  stopCapture();
  stopCapture();
  await result;

  expect(stopRecording).toHaveBeenCalledTimes(1);
});

it('resolves to null under 0.5 s, even if the recorder then fails to stop', async () => {
  const { reportProgress, stopCapture, stopRecording, result } =
    startFakeCapture();
  stopRecording.mockRejectedValue(new Error('stop failed'));

  reportProgress({ elapsedMs: 120, level: 0.5 });
  stopCapture();

  expect(await result).toBeNull();
});

it('rejects when the recorder fails to start', async () => {
  const { result } = startFakeCapture(
    jest.fn().mockRejectedValue(new Error('Microphone in use')),
  );

  await expect(result).rejects.toThrow('Microphone in use');
});

it.each([
  { levels: [0.1, 0.9, 0.3, 0.2, 0.5], expected: [0.9, 0.5] },
  { levels: [0.4], expected: [0.4] },
  { levels: [], expected: [] },
])(
  'downsamples $levels to $expected with maxCount 2',
  ({ levels, expected }) => {
    expect(downsampleLevels(levels, 2)).toEqual(expected);
  },
);
