import { PassThrough } from 'node:stream';
import {
  CodedError,
  createAssistantUnavailableError,
  createInvalidInputError,
} from '@sightglass/domain/errors';
import { messageType } from '@sightglass/domain/records/messages';
import { idSchema } from '@sightglass/domain/schemas';
import { z } from 'zod';
import { requireRecord } from '../records/recordWrites.js';

const KEEP_ALIVE_INTERVAL_MS = 5000;

const formatEvent = (name, data) =>
  `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;

const formatStoredReply = reply => [
  formatEvent('passages', { items: reply.citations }),
  formatEvent('delta', {
    text: reply.text,
    citations: reply.citations,
    grounded: reply.grounded,
  }),
  formatEvent('done', reply),
];

async function writeNewReply(stream, { assistant, request, question, signal }) {
  const { user } = request;
  let lastEventTime = Date.now();

  function writeEvent(name, data) {
    stream.write(formatEvent(name, data));
    lastEventTime = Date.now();
  }

  /** While the model writes text that is not released yet, an empty delta restarts the client's timeout. */
  function onProgress() {
    if (Date.now() - lastEventTime > KEEP_ALIVE_INTERVAL_MS) {
      writeEvent('delta', { text: '', citations: [] });
    }
  }

  try {
    for await (const { type, ...data } of assistant.generateReply({
      user,
      question,
      onProgress,
      signal,
    })) {
      signal.throwIfAborted();
      if (type === 'reply') {
        writeEvent(
          'done',
          await assistant.storeReply(user, question, data.reply),
        );
      } else {
        writeEvent(type, data);
      }
    }
  } catch (error) {
    if (!signal.aborted) {
      const { statusCode, code, message } =
        error instanceof CodedError
          ? error
          : createAssistantUnavailableError(error);
      request.log[statusCode >= 500 ? 'error' : 'info'](
        { err: error },
        'reply failed',
      );
      writeEvent('error', { error: { code, message } });
    }
  } finally {
    stream.end();
  }
}

export function registerChatRoute(app, { assistant, repositories }) {
  app.post(
    '/ai/chat',
    {
      config: { usesAi: true },
      schema: {
        summary:
          'Stream the reply to a question as the server-sent events passages, delta, then done or error',
        body: z.object({ messageId: idSchema }),
      },
    },
    async (request, reply) => {
      const disconnection = new AbortController();
      reply.raw.once('close', () => disconnection.abort());
      const question = await requireRecord(
        repositories.records.forOwner(request.user.id),
        messageType,
        request.body.messageId,
      );
      if (question.role !== 'tech') {
        throw createInvalidInputError(
          'messageId: Name a question, not a reply.',
        );
      }
      const storedReply = await assistant.findReply(request.user, question);
      const stream = new PassThrough();
      if (storedReply) {
        stream.end(formatStoredReply(storedReply).join(''));
      } else {
        writeNewReply(stream, {
          assistant,
          request,
          question,
          signal: disconnection.signal,
        });
      }
      return reply
        .type('text/event-stream; charset=utf-8')
        .header('x-accel-buffering', 'no')
        .send(stream);
    },
  );
}
