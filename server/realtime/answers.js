import { createInvalidInputError } from '@sightglass/domain/errors';
import { messageType } from '@sightglass/domain/records/messages';
import { nanoid } from 'nanoid';
import { requireRecord } from '../records/recordWrites.js';
import {
  createDeltaNarrator,
  narrateCitations,
  narrateReply,
} from './speech/narration.js';

/** The abort reason of a turn that the technician cut off, as opposed to one whose connection was lost. */
export const INTERRUPTION = new DOMException('Turn interrupted', 'AbortError');

function buildInterruptedReply(deltas) {
  const citations = deltas.flatMap(delta => delta.citations);
  return {
    kind: 'answer',
    text: `${deltas.map(delta => delta.text).join('')}\n\n(Interrupted)`,
    grounded: citations.length > 0,
    citations,
    photoDescription: null,
  };
}

/** Shows and speaks each checked sentence as it is released. */
async function streamReply(session, turn, question) {
  const { services, connection, user } = session;
  const { signal } = turn;
  const narrateDelta = createDeltaNarrator();
  const deltas = [];
  const deliverReply = reply =>
    turn.deliver(async () =>
      connection.sendRecord(
        messageType,
        await services.assistant.storeReply(user, question, reply),
      ),
    );

  try {
    for await (const event of services.assistant.generateReply({
      ...session.getQuestionContext(),
      question,
      user,
      isRealtime: true,
      signal,
    })) {
      signal.throwIfAborted();
      if (event.type === 'delta') {
        deltas.push(event);
        turn.deliverMessage(event);
        turn.speakSentences(narrateDelta(event));
      } else if (event.type === 'reply') {
        deliverReply(event.reply);
        turn.speakSentences(narrateCitations(event.reply.citations));
        return;
      }
    }
  } catch (error) {
    if (signal.reason === INTERRUPTION && deltas.length > 0) {
      deliverReply(buildInterruptedReply(deltas));
    }
    throw error;
  }
}

export function answerTranscript(session, turn, text) {
  const { services, connection, user, messageFields } = session;
  // With an id and a time, the question is not read as an earlier message if it is stored before its context is loaded.
  const question = {
    ...messageFields,
    id: nanoid(),
    createdAt: new Date().toISOString(),
    text,
  };
  turn.deliver(async () =>
    connection.sendRecord(
      messageType,
      await services.assistant.storeQuestion(user, question),
    ),
  );
  return streamReply(session, turn, question);
}

/** Answers a question whose reply failed or was lost with the connection. A stored reply is spoken again. */
export async function answerStoredQuestion(session, turn, messageId) {
  const { services, connection, user, reader, messageFields } = session;
  const question = await requireRecord(reader, messageType, messageId);
  if (question.role !== 'tech' || question.jobId !== messageFields.jobId) {
    throw createInvalidInputError('messageId: Name a question of this job.');
  }
  const reply = await services.assistant.findReply(user, question);
  if (reply) {
    connection.sendRecord(messageType, reply);
    turn.speakSentences(narrateReply(reply));
  } else {
    await streamReply(session, turn, question);
  }
}
