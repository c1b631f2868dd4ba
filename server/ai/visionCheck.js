import fs from 'node:fs';

/** Ollama drops the images of a request to a text-only model, which then invents what they show. */
export const VISION_CHECK = Object.freeze({
  image: fs.readFileSync(new URL('./visionCheck.jpg', import.meta.url)),
  prompt: 'What number is printed in this image? Reply with its digits.',
  expectedDigits: '7395',
  maxTokens: 200,
});

export class VisionCheckError extends Error {
  constructor() {
    super(
      'Vision model did not read the test image. Set AI_VISION_MODEL to a model that accepts images.',
    );
    this.name = 'VisionCheckError';
  }
}
