import { SECOND_MS } from '@pipit/domain/limits';
import type { RecordedClip } from '../../src/platform/audio';

const SAMPLE_RATE_HZ = 8000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const MAX_SAMPLE_VALUE = 12_000;
const NOTE_DURATION_MS = 370;
const NOTE_FREQUENCIES_HZ = [392, 440, 523, 440, 330, 392, 294];
const NOTE_LEVELS = [0.55, 1, 0.75, 0.3, 0.9];

/** Returns the amplitude, in [0, 1], of the synthesized sound at elapsedMs. */
export function getVoiceLevel(elapsedMs: number): number {
  const notePosition = elapsedMs / NOTE_DURATION_MS;
  const peakLevel = NOTE_LEVELS[Math.floor(notePosition) % NOTE_LEVELS.length];
  return peakLevel * Math.sin(Math.PI * (notePosition % 1));
}

function getSample(elapsedMs: number): number {
  const noteIndex = Math.floor(elapsedMs / NOTE_DURATION_MS);
  const frequencyHz =
    NOTE_FREQUENCIES_HZ[noteIndex % NOTE_FREQUENCIES_HZ.length];
  const phase = (2 * Math.PI * frequencyHz * elapsedMs) / SECOND_MS;
  return MAX_SAMPLE_VALUE * getVoiceLevel(elapsedMs) * Math.sin(phase);
}

/** Returns value as a little-endian binary string of byteCount bytes. */
function encodeInteger(value: number, byteCount: 2 | 4): string {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setInt32(0, value, true);
  return String.fromCharCode(...bytes.subarray(0, byteCount));
}

function encodeWavHeader(dataByteCount: number): string {
  const formatChunk = [
    encodeInteger(1, 2), // PCM
    encodeInteger(1, 2), // Channel count
    encodeInteger(SAMPLE_RATE_HZ, 4),
    encodeInteger(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 4),
    encodeInteger(BYTES_PER_SAMPLE, 2),
    encodeInteger(BYTES_PER_SAMPLE * 8, 2),
  ].join('');
  return [
    `RIFF${encodeInteger(HEADER_BYTE_COUNT - 8 + dataByteCount, 4)}WAVE`,
    `fmt ${encodeInteger(formatChunk.length, 4)}${formatChunk}`,
    `data${encodeInteger(dataByteCount, 4)}`,
  ].join('');
}

/** Returns a WAV file of a hummed melody, in place of microphone input. */
export function synthesizeVoice(durationMs: number): RecordedClip {
  const samplesPerMs = SAMPLE_RATE_HZ / SECOND_MS;
  const data = Array.from({ length: durationMs * samplesPerMs }, (_, index) =>
    encodeInteger(getSample(index / samplesPerMs), BYTES_PER_SAMPLE),
  ).join('');
  return {
    mimeType: 'audio/wav',
    contentBase64: btoa(encodeWavHeader(data.length) + data),
  };
}
