import { removeCitationMarkers } from '@sightglass/domain/assistant/citationMarkers';
import { createInvalidInputError } from '@sightglass/domain/errors';
import { draftFinding } from '@sightglass/domain/findingDraft';
import { messageType } from '@sightglass/domain/records/messages';
import { formatPhotoDescription } from '../assistant/questionContext.js';
import { createValueCheck } from '../assistant/valueCheck/valueCheck.js';
import { requireRecord } from '../records/recordWrites.js';

/** Returns the model's wording of a finding. A field with a value that the conversation lacks keeps the reply's text. */
export async function summarizeReply(aiProvider, reader, messageId) {
  const reply = await requireRecord(reader, messageType, messageId);
  if (reply.role !== 'assistant') {
    throw createInvalidInputError('messageId: Name a reply, not a question.');
  }
  const question =
    reply.replyToId &&
    (await reader.find(messageType.collection, reply.replyToId));
  const request = {
    question:
      `${question?.text ?? ''}\n${formatPhotoDescription(reply.photoDescription)}`.trim(),
    reply: removeCitationMarkers(reply.text),
  };
  const output = await aiProvider.summarizeFinding(request);

  const draft = draftFinding(reply, question?.text);
  const valueCheck = createValueCheck({ suppliedTexts: [request.question] });
  const selectText = field =>
    valueCheck.checkText(output[field], [{ text: request.reply }], {
      isCiting: false,
    }).isVerified
      ? output[field]
      : draft[field];
  return {
    summary: selectText('summary'),
    probableCause: selectText('probableCause'),
    confidence: draft.confidence,
  };
}
