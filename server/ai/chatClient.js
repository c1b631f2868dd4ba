import { text as readText } from 'node:stream/consumers';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { z } from 'zod';
import { parseModelJson } from './modelClient.js';
import { removeReasoning } from './reasoningFilter.js';
import { VISION_CHECK, VisionCheckError } from './visionCheck.js';

const CHAT_PATH = '/chat/completions';
const MAX_EVENT_LENGTH = 1024 * 1024;
const CODE_FENCE_PATTERN = /^```(json)?|```$/g;

const contentSchema = z.object({ content: z.string().nullish() });

const completionSchema = z.object({
  choices: z.array(z.object({ message: contentSchema })).min(1),
});

const chunkSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        delta: contentSchema.nullish(),
        finish_reason: z.string().nullish(),
      }),
    )
    .nullish(),
});

/** @param {Buffer[]} [images] JPEG files */
export const buildUserMessage = (text, images = []) => ({
  role: 'user',
  content:
    images.length === 0
      ? text
      : [
          ...images.map(image => ({
            type: 'image_url',
            image_url: {
              url: `data:image/jpeg;base64,${image.toString('base64')}`,
            },
          })),
          { type: 'text', text },
        ],
});

const selectRole = messages =>
  messages.some(message => Array.isArray(message.content)) ? 'vision' : 'chat';

const buildChatFields = (messages, maxTokens) => ({
  messages,
  max_tokens: maxTokens,
  temperature: 0,
  reasoning_effort: 'none',
});

/** Yields the content of a streamed completion and sets `status.finishReason`. Throws unless the stream completes. */
async function* readCompletionStream(body, timeout, status) {
  const events = body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(
      new EventSourceParserStream({ maxBufferSize: MAX_EVENT_LENGTH }),
    );
  for await (const { data } of events) {
    if (data === '[DONE]') {
      return;
    }
    const { error, choices } = parseModelJson(data, chunkSchema);
    const { delta, finish_reason: finishReason } = choices?.[0] ?? {};
    if (error || (finishReason && !['stop', 'length'].includes(finishReason))) {
      throw new Error('Model server reported an error in the stream');
    }
    status.finishReason ??= finishReason;
    if (delta?.content) {
      timeout.restart();
      yield delta.content;
    }
  }
  if (!status.finishReason) {
    throw new Error('Model stream ended without finish_reason or [DONE]');
  }
}

export function createChatClient(modelClient) {
  let isVisionVerified = false;

  async function requestCompletion(
    { messages, maxTokens, responseFormat },
    signal,
  ) {
    const { choices } = await modelClient.postForJson(
      selectRole(messages),
      CHAT_PATH,
      {
        ...buildChatFields(messages, maxTokens),
        response_format: responseFormat,
      },
      completionSchema,
      signal,
    );
    const content = await readText(
      removeReasoning([choices[0].message.content ?? '']),
    );
    return content.trim().replace(CODE_FENCE_PATTERN, '');
  }

  /** Rejects unless the vision model reads the test image. */
  async function verifyVision(signal) {
    const { prompt, image, maxTokens, expectedDigits } = VISION_CHECK;
    const output = await requestCompletion(
      { messages: [buildUserMessage(prompt, [image])], maxTokens },
      signal,
    );
    isVisionVerified = output.replace(/\D/g, '').includes(expectedDigits);
    if (!isVisionVerified) {
      throw new VisionCheckError();
    }
  }

  async function requireImageSupport(messages, signal) {
    if (selectRole(messages) === 'vision' && !isVisionVerified) {
      await verifyVision(signal);
    }
  }

  return {
    verifyVision: signal => modelClient.runWithDeadline(signal, verifyVision),

    /** The cheapest request that makes the server load the model and read `messages`. */
    requestOneToken: (messages, signal) =>
      modelClient.runWithDeadline(signal, deadlineSignal =>
        requestCompletion({ messages, maxTokens: 1 }, deadlineSignal),
      ),

    /**
     * Yields `{text}` per chunk, then `{isTruncated: true}` if the reply reached `maxTokens`. The timeout restarts
     * with each chunk of content.
     */
    async *streamChat({ messages, maxTokens, signal }) {
      const timeout = modelClient.startTimeout(signal);
      const status = {};
      try {
        await requireImageSupport(messages, timeout.signal);
        const response = await modelClient.post(
          selectRole(messages),
          CHAT_PATH,
          { ...buildChatFields(messages, maxTokens), stream: true },
          timeout.signal,
        );
        const chunks = readCompletionStream(response.body, timeout, status);
        for await (const text of removeReasoning(chunks)) {
          yield { text };
        }
        if (status.finishReason === 'length') {
          yield { isTruncated: true };
        }
      } catch (error) {
        throw timeout.convertError(error);
      } finally {
        timeout.release();
      }
    },

    /**
     * Requests one JSON object and returns it parsed by the zod `schema`. Invalid output is retried once; one deadline
     * covers both attempts. The prompt repeats the schema, because llama.cpp does not show `response_format` to the model.
     */
    requestStructuredOutput({
      name,
      schema,
      instructions,
      prompt,
      images,
      maxTokens = 512,
      signal,
    }) {
      const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
        io: 'input',
        override({ jsonSchema: node }) {
          if (node.properties) {
            node.additionalProperties = false;
          }
        },
      });
      const responseFormat = {
        type: 'json_schema',
        json_schema: { name, schema: jsonSchema },
      };
      const buildMessages = text => [
        {
          role: 'system',
          content: `${instructions}\n\nReply with one JSON object that matches this JSON Schema:\n${JSON.stringify(jsonSchema)}`,
        },
        buildUserMessage(text, images),
      ];

      return modelClient.runWithDeadline(signal, async deadlineSignal => {
        const requestOutput = text =>
          requestCompletion(
            { messages: buildMessages(text), maxTokens, responseFormat },
            deadlineSignal,
          );
        await requireImageSupport(buildMessages(prompt), deadlineSignal);
        const output = await requestOutput(prompt);
        try {
          return parseModelJson(output, schema);
        } catch (error) {
          const retryPrompt = `${prompt}\n\nYour first reply was rejected. ${error.message}. Reply with short, valid JSON.`;
          return parseModelJson(await requestOutput(retryPrompt), schema);
        }
      });
    },
  };
}
