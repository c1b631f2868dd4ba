import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readAiConfig } from '../../server/ai/aiConfig.js';

describe('AI settings', () => {
  it('names each missing or invalid variable', () => {
    assert.throws(
      () => readAiConfig({}),
      /AI_CHAT_MODEL: required[^]*AI_BASE_URL: required/,
    );
    assert.throws(
      () =>
        readAiConfig({
          AI_BASE_URL: 'models:8080',
          AI_CHAT_MODEL: 'a',
          AI_CONTEXT_TOKENS: '10',
        }),
      /AI_BASE_URL: expected an http[^]*AI_CONTEXT_TOKENS/,
    );
  });

  it("does not send the shared key to a role's own address", () => {
    const { roles } = readAiConfig({
      AI_BASE_URL: 'http://127.0.0.1:8080',
      AI_API_KEY: 'shared',
      AI_CHAT_MODEL: 'a',
      AI_RERANK_MODEL: 'b',
      AI_RERANK_BASE_URL: 'http://127.0.0.1:8081/api/',
    });
    assert.deepEqual(roles.vision, {
      model: 'a',
      baseUrl: 'http://127.0.0.1:8080/v1',
      apiKey: 'shared',
    });
    assert.deepEqual(roles.rerank, {
      model: 'b',
      baseUrl: 'http://127.0.0.1:8081/api',
      apiKey: undefined,
    });
    assert.equal(roles.speech, null);
  });
});
