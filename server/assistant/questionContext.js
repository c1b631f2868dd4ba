import { removeCitationMarkers } from '@sightglass/domain/assistant/citationMarkers';
import { equipmentType } from '@sightglass/domain/records/equipment';
import { jobType } from '@sightglass/domain/records/jobs';
import { messageType } from '@sightglass/domain/records/messages';
import { listUnitHistory } from '@sightglass/domain/unitHistory';
import {
  findReferencedRecord,
  requireRecord,
} from '../records/recordWrites.js';

const MAX_SCANNED_MESSAGES = 60;
const MAX_CONVERSATION_MESSAGES = 12;

export const formatPhotoDescription = description =>
  [description?.readings, description?.observation].filter(Boolean).join('\n');

/** A question that names no unit is about the job's only unit, if it has exactly one. */
export async function findUnit(reader, { jobId, equipmentId }) {
  if (equipmentId) {
    return findReferencedRecord(reader, equipmentType, equipmentId, jobId);
  }
  const units = await reader.list(equipmentType.collection, {
    jobId,
    limit: 2,
  });
  return units.length === 1 ? units[0] : null;
}

/** Returns the messages about `unit` that precede `question`, newest first. */
async function listEarlierMessages(reader, question, unit) {
  const messages = await reader.list(messageType.collection, {
    jobId: question.jobId,
    cursor: question.id && question.createdAt ? question : undefined,
    limit: MAX_SCANNED_MESSAGES,
    isNewestFirst: true,
  });
  return messages
    .filter(message => !message.equipmentId || message.equipmentId === unit?.id)
    .slice(0, MAX_CONVERSATION_MESSAGES);
}

const formatMessage = ({ role, text }) =>
  `${role === 'tech' ? 'Technician' : 'Assistant'}: ${removeCitationMarkers(text).replace(/\s+/g, ' ')}`;

const formatVisitMonth = ({ job }) =>
  new Date(job.createdAt).toLocaleDateString('en-US', {
    month: 'long',
    year: 'numeric',
  });

const formatVisit = visit =>
  `${formatVisitMonth(visit)}: ${
    visit.findings
      .map(finding =>
        [finding.summary, finding.probableCause]
          .filter(Boolean)
          .join(' Cause: '),
      )
      .join(' ') || 'no findings'
  }`;

/** Reads what the owner's records say about `question`. Throws 404 unless they own its job. */
export async function loadQuestionContext(reader, question) {
  await requireRecord(reader, jobType, question.jobId);
  const unit = await findUnit(reader, question);
  const messages = await listEarlierMessages(reader, question, unit);
  const visits = unit ? await listUnitHistory(reader, unit) : [];
  const listTechnicianInput = formatPhotos =>
    messages
      .map(message =>
        message.role === 'tech'
          ? message.text
          : formatPhotos(message.photoDescription),
      )
      .filter(Boolean)
      .reverse();
  return {
    unit,
    conversationLines: messages
      .filter(message => message.text)
      .map(formatMessage),
    unitHistoryLines: visits.map(formatVisit),
    previousQueries: listTechnicianInput(formatPhotoDescription),
    // Findings verify no value, because one can be saved from an ungrounded reply.
    suppliedTexts: [
      ...listTechnicianInput(description => description?.readings),
      ...visits.map(formatVisitMonth),
    ],
  };
}
