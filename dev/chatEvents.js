import { EventSourceParserStream } from 'eventsource-parser/stream';

/** Yields the `{event, data}` of `POST /ai/chat` for a client from `createApiClient`. */
export async function* streamChatEvents(client, messageId, signal) {
  const response = await fetch(`${client.baseUrl}/ai/chat`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${client.token}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ messageId }),
    signal,
  });
  if (!response.ok) {
    throw new Error(
      `POST /ai/chat returned ${response.status}: ${await response.text()}`,
    );
  }
  const events = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const { event, data } of events) {
    yield { event, data: JSON.parse(data) };
  }
}

/** Reads the whole stream. Resolves its `events`, and the stored `reply` or the `error`. */
export async function requestReply(client, messageId) {
  const events = [];
  for await (const event of streamChatEvents(client, messageId)) {
    events.push(event);
  }
  const { event, data } = events.at(-1);
  return event === 'done'
    ? { events, reply: data }
    : { events, error: data.error };
}
