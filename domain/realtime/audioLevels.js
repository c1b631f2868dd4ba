import { SAMPLE_RATE } from './protocol.js';

/** The duration of one microphone chunk, and of the audio behind one waveform bar. */
export const CHUNK_DURATION_MS = 64;
export const CHUNK_SAMPLE_COUNT = (SAMPLE_RATE * CHUNK_DURATION_MS) / 1000;
export const PCM_FULL_SCALE = 32_768;

const MIN_DECIBELS = -55;
const MAX_DECIBELS = -12;

/** Copies `bytes`, because an Int16Array needs an even byte offset. */
export const decodePcm = bytes => new Int16Array(new Uint8Array(bytes).buffer);

export const measureRms = samples =>
  Math.sqrt(
    samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length,
  );

/** Returns the loudness of 16-bit `samples` from 0 to 1, on a decibel scale. */
export function measureLevel(samples) {
  const decibels = 20 * Math.log10(measureRms(samples) / PCM_FULL_SCALE);
  const level = (decibels - MIN_DECIBELS) / (MAX_DECIBELS - MIN_DECIBELS);
  return Math.round(Math.min(1, Math.max(0, level)) * 100) / 100;
}
