import { formatNameplate } from '../ai/promptData.js';
import { createMessageStore } from '../messages/messageStore.js';
import { buildCitation } from './citations.js';
import { composeReply } from './composeReply.js';
import { buildAnswerRequest } from './contextBudget.js';
import { createPassageShortlist } from './passageShortlist.js';
import {
  formatPhotoDescription,
  loadQuestionContext,
} from './questionContext.js';
import { createValueCheck } from './valueCheck/valueCheck.js';

const PHOTO_ONLY_QUESTION =
  'What does this show, and what should I check next?';

/** The answer pipeline of text, photo, voice and live turns. Generating a reply stores nothing. */
export function createAssistantService(services) {
  const { aiProvider, repositories, retrieval } = services;
  const passageShortlist = createPassageShortlist();

  /** Skips a photo that was deleted after it was attached, so that its question can still be answered. */
  async function loadPhotos(user, photoIds = []) {
    const loadPhoto = id =>
      services.photos
        .loadModelImage(user, id)
        .catch(error =>
          error.code === 'deleted' ? null : Promise.reject(error),
        );
    return (await Promise.all(photoIds.map(loadPhoto))).filter(Boolean);
  }

  /** Returns no passages when the reranker scores all of them below the configured minimum. */
  async function retrieveRelevantPassages(query) {
    const passages = await retrieval.retrievePassages(query);
    return passages.every(
      passage => passage.rerankScore < aiProvider.minRerankScore,
    )
      ? []
      : passages;
  }

  /**
   * Yields, in order:
   * - `{type: 'passages', items}`: the pages that the model may read, as Citations
   * - `{type: 'delta', text, citations, grounded}` per checked sentence
   * - `{type: 'reply', reply}`: the argument for `storeReply`
   *
   * @param {{jobId, equipmentId, channel, text, photoIds}} question a stored Message, or these fields of a future one
   * @param {Buffer[]} [frames] JPEG camera frames, which are read like attached photos
   * @param {string} [topic] the repair step being worked on; it guides retrieval and the model, but verifies no value
   * @param {boolean} [isRealtime] starts with a shortlist of the passages when the chat server is slow
   * @param {() => void} [onProgress] called for each chunk of model output, released or not
   */
  async function* generateReply({
    user,
    question,
    frames = [],
    topic,
    isRealtime = false,
    onProgress,
    signal,
  }) {
    const { unit, previousQueries, suppliedTexts, ...history } =
      await loadQuestionContext(
        repositories.records.forOwner(user.id),
        question,
      );
    const images = [...(await loadPhotos(user, question.photoIds)), ...frames];
    const photoDescription =
      images.length > 0
        ? await aiProvider.describePhotos({
            images,
            question: question.text,
            signal,
          })
        : null;
    const photoText = formatPhotoDescription(photoDescription);

    const hasManual = Boolean(unit?.manualId);
    const passages = hasManual
      ? await retrieveRelevantPassages({
          manualId: unit.manualId,
          query: `${question.text}\n${photoText}`.trim(),
          previousQueries: topic
            ? [...previousQueries, topic]
            : previousQueries,
          signal,
        })
      : [];
    const nameplate = formatNameplate(unit);
    const request = buildAnswerRequest(
      {
        ...history,
        topic,
        channel: question.channel,
        question: question.text || PHOTO_ONLY_QUESTION,
        nameplate,
        photoDescription: photoText,
        images:
          aiProvider.models.vision === aiProvider.models.chat ? images : [],
        passages,
        signal,
      },
      aiProvider.contextTokens,
    );
    yield { type: 'passages', items: request.passages.map(buildCitation) };

    const valueCheck = createValueCheck({
      nameplate,
      suppliedTexts: [
        ...suppliedTexts,
        question.text,
        photoDescription?.readings ?? '',
      ],
    });
    async function* streamAnswer(attempt) {
      const startTime = performance.now();
      for await (const chunk of aiProvider.streamAnswer({
        ...request,
        ...attempt,
      })) {
        if (chunk.kind) {
          passageShortlist.recordPrefill(
            attempt.passages,
            performance.now() - startTime,
          );
        }
        onProgress?.();
        yield chunk;
      }
    }
    const reply = yield* composeReply({
      streamAnswer,
      passages: request.passages,
      shortlist: isRealtime
        ? passageShortlist.selectPassages(request.passages)
        : request.passages,
      valueCheck,
      hasManual,
    });
    yield {
      type: 'reply',
      reply: { ...reply, equipmentId: unit?.id ?? null, photoDescription },
    };
  }

  /** Has the chat server read what precedes the passages in the prompt of the next question with `messageFields`. */
  async function warmPromptCache({ user, messageFields, signal }) {
    const { unit, conversationLines, unitHistoryLines } =
      await loadQuestionContext(
        repositories.records.forOwner(user.id),
        messageFields,
      );
    await aiProvider.prefillAnswerPrompt(
      buildAnswerRequest(
        {
          conversationLines,
          unitHistoryLines,
          channel: messageFields.channel,
          question: '',
          nameplate: formatNameplate(unit),
          images: [],
          passages: unit?.manualId ? [{ text: '' }] : [],
          signal,
        },
        aiProvider.contextTokens,
      ),
    );
  }

  return {
    generateReply,
    warmPromptCache,
    ...createMessageStore(repositories.records),
  };
}
