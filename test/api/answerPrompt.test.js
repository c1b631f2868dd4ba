import assert from 'node:assert/strict';
import { it } from 'node:test';
import { EXAMPLES } from '../../server/ai/answerPrompt.js';
import { composeReply } from '../../server/assistant/composeReply.js';
import { createValueCheck } from '../../server/assistant/valueCheck/valueCheck.js';

const citableSentences = EXAMPLES.flatMap(({ passages, reply }) => [
  ...passages.flatMap(passage => passage.split(/(?<=\.) /)),
  ...(reply.match(/[A-Z][^\n[]+(?= \[\d])/g) ?? []),
]);

for (const sentence of citableSentences) {
  it(`never releases the prompt's example as an answer: ${sentence}`, async () => {
    const text = sentence.replace(/\d+(?:\.\d+)?/g, 'several');
    const deltas = [];
    for await (const delta of composeReply({
      async *streamAnswer() {
        yield { text: `ANSWER\n${sentence} [1]` };
      },
      passages: [{ page: 1, text, excerpt: text }],
      valueCheck: createValueCheck(),
      hasManual: true,
    })) {
      deltas.push(delta.text.trim());
    }
    assert.deepEqual(deltas, [
      `This is the closest passage in the manual:\n\n> ${text} [1]`,
    ]);
  });
}
