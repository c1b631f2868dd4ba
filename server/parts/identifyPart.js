import {
  CodedError,
  createAssistantUnavailableError,
} from '@sightglass/domain/errors';
import { LIMITS } from '@sightglass/domain/limits';
import { formatNameplate } from '../ai/promptData.js';
import {
  findInManual,
  findPrintedPartNumber,
  isPlausiblePartNumber,
} from './partNumberSources.js';

const CONTEXT_PASSAGE_COUNT = 6;

/** Keeps a candidate's part number only when the photographed label or the unit's manual prints it. */
async function verifyCandidate(retrieval, candidate, { unit, label, signal }) {
  const verified = {
    name: candidate.name,
    manufacturer: candidate.manufacturer || null,
    confidence: candidate.confidence,
    mpn: null,
    mpnSource: null,
    citation: null,
  };
  if (!isPlausiblePartNumber(candidate.mpn, unit)) {
    return verified;
  }
  const labelMpn = findPrintedPartNumber(label.labelText, candidate.mpn);
  const listing = await findInManual(retrieval, unit, candidate, signal);
  return {
    ...verified,
    ...(listing && { ...listing, mpnSource: 'manual' }),
    ...(labelMpn && { mpn: labelMpn, mpnSource: 'photo' }),
  };
}

const isFirstOccurrence = (candidate, index, candidates) =>
  candidates.findIndex(
    other => (other.mpn ?? other.name) === (candidate.mpn ?? candidate.name),
  ) === index;

async function listCandidates(
  { aiProvider, retrieval },
  { image, unit, signal },
) {
  // The label is read before the model sees the manual, so that it cannot report a manual's number as photographed.
  const label = await aiProvider.readPartLabel({ image, signal });
  const passages = unit?.manualId
    ? await retrieval.retrievePassages({
        manualId: unit.manualId,
        query: `${label.name} part number parts list ${label.labelText}`,
        limit: CONTEXT_PASSAGE_COUNT,
        signal,
      })
    : [];
  const { candidates } = await aiProvider.identifyPart({
    image,
    label,
    nameplate: formatNameplate(unit),
    passages,
    signal,
  });
  const verified = await Promise.all(
    candidates.map(candidate =>
      verifyCandidate(retrieval, candidate, { unit, label, signal }),
    ),
  );
  return verified
    .sort((left, right) => right.confidence - left.confidence)
    .filter(isFirstOccurrence);
}

/** Lists the parts that `image` may show, most likely first. One deadline covers every model call. */
export async function identifyPart(services, { image, unit }) {
  const signal = AbortSignal.timeout(LIMITS.aiTimeoutMs);
  try {
    return await listCandidates(services, { image, unit, signal });
  } catch (error) {
    throw error instanceof CodedError
      ? error
      : createAssistantUnavailableError(error);
  }
}
