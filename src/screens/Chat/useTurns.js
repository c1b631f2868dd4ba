import { useMemo, useState } from 'react';
import { useRecords } from '../../hooks/useRecords.js';

const INITIAL_MESSAGE_COUNT = 12;
const EARLIER_MESSAGE_COUNT = 40;

function groupIntoTurns(messages) {
  const turnById = new Map();
  for (const message of messages) {
    const id = message.replyToId ?? message.id;
    turnById.set(id, {
      ...turnById.get(id),
      id,
      [message.role === 'tech' ? 'question' : 'reply']: message,
    });
  }
  return [...turnById.values()];
}

/** Reads the latest `turns` of a job, `{id, question?, reply?}`, oldest first. Earlier ones load on request. */
export function useTurns(jobId) {
  const [messageCount, setMessageCount] = useState(INITIAL_MESSAGE_COUNT);
  const { records, isLoading } = useRecords('messages', jobId, {
    limit: messageCount + 1,
    isNewestFirst: true,
  });
  const hasEarlierTurns = records.length > messageCount;
  // When there are more messages, the oldest turn may lack its question.
  const turns = useMemo(
    () => groupIntoTurns([...records].reverse()).slice(hasEarlierTurns ? 1 : 0),
    [records, hasEarlierTurns],
  );
  return {
    turns,
    isLoading,
    hasEarlierTurns,
    loadEarlierTurns: () =>
      setMessageCount(messageCount + EARLIER_MESSAGE_COUNT),
  };
}
