import pLimit from 'p-limit';
import { selectEntries, setEntryError } from '../database/outboxEntries.js';
import { ApiError } from '../services/apiError.js';
import { coalesceCalls } from '../utils/coalesceCalls.js';
import { acknowledgeEntry } from './serverChanges.js';

const JOB_QUEUE_CONCURRENCY = 4;
const FILE_QUEUE_CONCURRENCY = 2;

/** Sends the outbox over the REST routes, in order within each queue. */
export function createOutboxReplay({
  database,
  apiClient,
  files,
  onDelivered,
}) {
  const drainByQueue = new Map();

  async function sendDelete(url, options) {
    try {
      await apiClient.delete(url, options);
    } catch (error) {
      if (error.code !== 'not_found') {
        throw error;
      }
    }
  }

  function sendEntry({
    collection,
    recordId,
    operation,
    body,
    filePath,
    idempotencyKey,
  }) {
    const options = { headers: { 'Idempotency-Key': idempotencyKey } };
    const recordUrl = `/${collection}/${recordId}`;
    switch (operation) {
      case 'create':
        return filePath
          ? files.upload(`/${collection}`, filePath, {
              ...options,
              fields: body,
            })
          : apiClient.post(`/${collection}`, body, options);
      case 'upload':
        return files.upload(`${recordUrl}/${body.action}`, filePath, {
          ...options,
          fields: body.fields,
        });
      case 'patch':
        return apiClient.patch(recordUrl, body, options);
      default:
        return sendDelete(recordUrl, options);
    }
  }

  /** A file waits for the creation of its job and for the earlier writes of its own record. */
  async function isWaitingForJobQueue(entry) {
    if (entry.queue === entry.jobId) {
      return false;
    }
    const blockers = await selectEntries(
      database,
      "+queue = ? and +sequence < ? and ((collection = 'jobs' and record_id = ? and operation = 'create') or (collection = ? and record_id = ?))",
      [
        entry.jobId,
        entry.sequence,
        entry.jobId,
        entry.collection,
        entry.recordId,
      ],
      1,
    );
    return blockers.length > 0;
  }

  /** Resolves the entry that blocks `queue`, if any. Throws when an entry should be retried later. */
  async function sendQueue(queue) {
    for (;;) {
      const [entry] = await selectEntries(database, 'queue = ?', [queue], 1);
      if (!entry || entry.isRejected || (await isWaitingForJobQueue(entry))) {
        return entry;
      }
      try {
        const record = await sendEntry(entry);
        const job =
          entry.jobEvent && (await apiClient.get(`/jobs/${entry.jobId}`));
        await acknowledgeEntry(database, entry, { record, job });
        onDelivered(entry);
      } catch (error) {
        const isRejected = error instanceof ApiError && error.isRejection;
        if (error.isTimeout || !(error.isOffline || error.status === 401)) {
          await database.write(batch =>
            setEntryError(batch, entry, error.message, isRejected),
          );
        }
        if (!isRejected) {
          throw error;
        }
      }
    }
  }

  function drainQueue(queue) {
    if (!drainByQueue.has(queue)) {
      drainByQueue.set(
        queue,
        coalesceCalls(() => sendQueue(queue)),
      );
    }
    return drainByQueue.get(queue)();
  }

  /** Drains every matching queue. One failure stops no other queue, unless the server is unreachable. */
  async function drainQueues(condition, concurrency, firstJobId) {
    const rows = await database.query(
      `select queue from outbox where ${condition} group by queue order by job_id is ? desc, count(error_message), min(sequence)`,
      [firstJobId],
    );
    let failure;
    const drainUnlessOffline = async queue => {
      if (!failure?.isOffline) {
        await drainQueue(queue).catch(error => {
          failure = error;
        });
      }
    };
    const runLimited = pLimit(concurrency);
    await Promise.all(
      rows.map(row => runLimited(drainUnlessOffline, row.queue)),
    );
    if (failure) {
      throw failure;
    }
  }

  return {
    drainQueue,
    drainJobQueues: firstJobId =>
      drainQueues('queue = job_id', JOB_QUEUE_CONCURRENCY, firstJobId),
    drainFileQueues: firstJobId =>
      drainQueues('queue != job_id', FILE_QUEUE_CONCURRENCY, firstJobId),
  };
}
