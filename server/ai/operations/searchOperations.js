import { z } from 'zod';

const MAX_INPUT_LENGTH = 2000;
const MIN_INPUT_LENGTH = 200;

const embeddingsSchema = z.object({
  data: z.array(
    z.object({ index: z.int(), embedding: z.array(z.number()).min(1) }),
  ),
});

const rerankSchema = z.object({
  results: z.array(z.object({ index: z.int(), relevance_score: z.number() })),
});

/** Returns `results` in input order. Throws unless there is exactly one per input. */
function sortByInputIndex(results, inputCount) {
  const sorted = results.toSorted((left, right) => left.index - right.index);
  if (
    sorted.length !== inputCount ||
    sorted.some((result, index) => result.index !== index)
  ) {
    throw new Error(
      `Expected one result for each of inputCount=${inputCount} inputs`,
    );
  }
  return sorted;
}

/** Calls `request(truncate)` with shorter inputs until they fit: some servers reject long input instead of truncating it. */
async function requestWithinInputLimit(request, maxLength = MAX_INPUT_LENGTH) {
  try {
    return await request(text => text.slice(0, maxLength).toWellFormed());
  } catch (error) {
    if (!error.isInputTooLong || maxLength <= MIN_INPUT_LENGTH) {
      throw error;
    }
    return requestWithinInputLimit(request, Math.floor(maxLength * 0.6));
  }
}

export function createSearchOperations({ modelClient, config }) {
  const postTexts = (role, path, schema, signal, buildFields) =>
    modelClient.runWithDeadline(signal, deadlineSignal =>
      requestWithinInputLimit(truncate =>
        modelClient.postForJson(
          role,
          path,
          buildFields(truncate),
          schema,
          deadlineSignal,
        ),
      ),
    );

  const embedBatch = (texts, prefix, signal) =>
    postTexts(
      'embedding',
      '/embeddings',
      embeddingsSchema.transform(({ data }) =>
        sortByInputIndex(data, texts.length).map(result => result.embedding),
      ),
      signal,
      truncate => ({ input: texts.map(text => prefix + truncate(text)) }),
    );

  return {
    async embedTexts({ texts, kind, signal }) {
      const embeddings = [];
      for (
        let index = 0;
        index < texts.length;
        index += config.embeddingBatchSize
      ) {
        const batch = texts.slice(index, index + config.embeddingBatchSize);
        embeddings.push(
          ...(await embedBatch(batch, config.embeddingPrefixes[kind], signal)),
        );
      }
      return embeddings;
    },

    async rerankPassages({ query, passages, signal }) {
      if (passages.length === 0) {
        return [];
      }
      return postTexts(
        'rerank',
        '/rerank',
        rerankSchema.transform(({ results }) =>
          sortByInputIndex(results, passages.length).map(
            result => result.relevance_score,
          ),
        ),
        signal,
        truncate => ({
          query: truncate(query),
          documents: passages.map(truncate),
        }),
      );
    },
  };
}
