let context;

export const audioPlayer = {
  async playWav(wavBytes, signal) {
    context ??= new AudioContext();
    const buffer = await context.decodeAudioData(wavBytes.slice().buffer);
    if (signal.aborted) {
      return;
    }
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    signal.addEventListener('abort', () => source.stop());
    await new Promise(resolve => {
      source.addEventListener('ended', resolve);
      source.start();
    });
  },
};
