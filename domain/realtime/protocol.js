import { CodedError } from '../errors.js';

/** Microphone audio is mono 16-bit little-endian PCM at this rate. */
export const SAMPLE_RATE = 16_000;

/** The first byte of a binary message from the client. */
export const PAYLOAD_TYPES = Object.freeze({ audio: 1, frame: 2 });

export const TURN_SILENCE_MS = 2000;

export const LIVE_LIMITS = Object.freeze({
  frameIntervalMs: 1000,
  frameSize: 768,
  durationMs: 10 * 60 * 1000,
});

export const createLiveEndedError = () =>
  new CodedError(410, 'live_ended', 'Live sessions end after 10 minutes.');

/** After an `error` message, the server closes with this code plus the error's HTTP status. */
export const ERROR_CLOSE_CODE_BASE = 4000;

/** Prefixes `bytes` with one of PAYLOAD_TYPES. */
export function encodePayload(payloadType, bytes) {
  const message = new Uint8Array(bytes.length + 1);
  message[0] = payloadType;
  message.set(bytes, 1);
  return message;
}
