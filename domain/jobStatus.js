import { createConflictError } from './errors.js';

export const JOB_STATUSES = ['open', 'diagnosing', 'estimated', 'closed'];

const TRANSITIONS = {
  messageAdded: { open: 'diagnosing' },
  estimateSent: { open: 'estimated', diagnosing: 'estimated' },
  closed: { open: 'closed', diagnosing: 'closed', estimated: 'closed' },
  reopened: { closed: 'open' },
};

const EVENT_BY_REQUESTED_STATUS = { closed: 'closed', open: 'reopened' };

/** Returns the status after `event`; an event without a transition leaves `status` unchanged. */
export const getNextJobStatus = (status, event) =>
  TRANSITIONS[event][status] ?? status;

/** Returns the status after a user asks for `requestedStatus`. Users only close and reopen. */
export function resolveRequestedStatus(status, requestedStatus) {
  const event = EVENT_BY_REQUESTED_STATUS[requestedStatus];
  if (event) {
    return getNextJobStatus(status, event);
  }
  if (requestedStatus !== status) {
    throw createConflictError(
      'invalid_transition',
      `A job can be closed or reopened, but not set to ${requestedStatus}.`,
    );
  }
  return status;
}
