import { CHUNK_DURATION_MS } from '@sightglass/domain/realtime/audioLevels';
import pLimit from 'p-limit';

// A player that the system pauses, for example when a headset disconnects, never reports its end.
const PLAYBACK_GRACE_MS = 3000;

/** Plays the sentences of one turn in order, and reports the level of the audio that is playing. */
export function createSpeechQueue(audioPlayer, { onLevel, onError }) {
  const runInOrder = pLimit(1);
  let isStopped = false;
  let controller;

  function stop() {
    isStopped = true;
    controller?.abort();
  }

  async function playSentence({ wavBytes, levels }) {
    if (isStopped) {
      return;
    }
    controller = new AbortController();
    const startTime = Date.now();
    const timer = setInterval(() => {
      const elapsedMs = Date.now() - startTime;
      onLevel(levels[Math.floor(elapsedMs / CHUNK_DURATION_MS) - 1] ?? 0);
      if (elapsedMs > levels.length * CHUNK_DURATION_MS + PLAYBACK_GRACE_MS) {
        controller.abort();
      }
    }, CHUNK_DURATION_MS);
    try {
      await audioPlayer.playWav(wavBytes, controller.signal);
    } catch (error) {
      stop();
      onError(error);
    } finally {
      clearInterval(timer);
    }
  }

  return {
    addSentence: speech => runInOrder(playSentence, speech),
    waitForEnd: () => runInOrder(() => {}),
    stop,
  };
}
