/* global AudioWorkletProcessor, registerProcessor */

/** Posts the input as chunks of 16-bit samples. */
class PcmChunkProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super();
    this.chunk = new Int16Array(processorOptions.chunkSampleCount);
    this.sampleCount = 0;
  }

  process([[samples = []]]) {
    for (const sample of samples) {
      this.chunk[this.sampleCount++] =
        Math.max(-1, Math.min(1, sample)) * 32_767;
      if (this.sampleCount === this.chunk.length) {
        this.port.postMessage(this.chunk.buffer);
        this.sampleCount = 0;
      }
    }
    return true;
  }
}

registerProcessor('pcm-chunks', PcmChunkProcessor);
