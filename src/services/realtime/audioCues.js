import { PCM_FULL_SCALE } from '@sightglass/domain/realtime/audioLevels';
import { SAMPLE_RATE } from '@sightglass/domain/realtime/protocol';
import { WaveFile } from 'wavefile';

// In hertz, above most of a fan's noise.
const CUE_FREQUENCIES = {
  thinking: [1320],
  disconnected: [1760, 1320, 880],
  reconnected: [880, 1760],
};
const SAMPLES_PER_TONE = 0.16 * SAMPLE_RATE;
const AMPLITUDE = 0.6 * PCM_FULL_SCALE;

// A reply that starts sooner needs no cue.
const FIRST_THINKING_CUE_MS = 1000;
const THINKING_CUE_INTERVAL_MS = 4000;

function synthesizeCue(frequencies) {
  const samples = Int16Array.from(
    { length: frequencies.length * SAMPLES_PER_TONE },
    (_, index) => {
      const frequency = frequencies[Math.floor(index / SAMPLES_PER_TONE)];
      const envelope = Math.sin((Math.PI * index) / SAMPLES_PER_TONE);
      return (
        AMPLITUDE *
        envelope *
        Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE)
      );
    },
  );
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', samples);
  return file.toBuffer();
}

/**
 * Returns `announcePhase(previousPhase, phase)`, which tells a technician who is not looking at the screen that the
 * assistant is still thinking, has stopped hearing them, or hears them again. The tones need no connection.
 */
export function createPhaseAnnouncer(audioPlayer) {
  let controller;
  let thinkingTimer;

  function playCue(name) {
    controller?.abort();
    controller = new AbortController();
    // The screen shows the same phase, so a cue that cannot be played is no error.
    audioPlayer
      .playWav(synthesizeCue(CUE_FREQUENCIES[name]), controller.signal)
      .catch(() => {});
  }

  function scheduleThinkingCue(delayMs) {
    thinkingTimer = setTimeout(() => {
      playCue('thinking');
      scheduleThinkingCue(THINKING_CUE_INTERVAL_MS);
    }, delayMs);
  }

  return function announcePhase(previousPhase, phase) {
    if (phase === previousPhase) {
      return;
    }
    clearTimeout(thinkingTimer);
    controller?.abort();
    if (phase === 'thinking') {
      scheduleThinkingCue(FIRST_THINKING_CUE_MS);
    } else if (phase === 'reconnecting' || phase === 'ended') {
      playCue('disconnected');
    } else if (previousPhase === 'reconnecting' && phase === 'listening') {
      playCue('reconnected');
    }
  };
}
