import { useRecords } from '../../hooks/useRecords.js';

/** Returns the finding that was saved from the reply `messageId`, if there is one. */
export const useReplyFinding = (jobId, messageId) =>
  useRecords('findings', jobId).records.find(
    finding => finding.messageId === messageId,
  );
