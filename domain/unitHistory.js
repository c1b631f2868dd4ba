import { normalizeSearchText } from './jobSearch.js';

const MAX_CANDIDATE_JOBS = 200;
const MAX_VISITS = 20;

const getUnitKey = unit =>
  `${normalizeSearchText(unit.manufacturer)} ${normalizeSearchText(unit.serial ?? '')}`;

/**
 * Lists the earlier jobs that have equipment with `unit`'s manufacturer and serial, newest first.
 *
 * @param {{find, list}} reader one user's records, on the server or on the tablet
 * @returns {Promise<{job: object, findings: object[]}[]>}
 */
export async function listUnitHistory(reader, unit) {
  const serial = normalizeSearchText(unit.serial ?? '');
  const currentJob = serial && (await reader.find('jobs', unit.jobId));
  if (!currentJob) {
    return [];
  }
  const candidateJobs = await reader.list('jobs', {
    searchTerms: [serial, normalizeSearchText(unit.manufacturer)].filter(
      Boolean,
    ),
    cursor: currentJob,
    isNewestFirst: true,
    limit: MAX_CANDIDATE_JOBS,
  });
  const visits = [];
  for (const job of candidateJobs) {
    const equipment = await reader.list('equipment', { jobId: job.id });
    const sameUnit = equipment.find(
      candidate => getUnitKey(candidate) === getUnitKey(unit),
    );
    if (sameUnit) {
      const findings = await reader.list('findings', { jobId: job.id });
      const isAboutUnit = finding =>
        finding.equipmentId
          ? finding.equipmentId === sameUnit.id
          : equipment.length === 1;
      visits.push({ job, findings: findings.filter(isAboutUnit) });
    }
    if (visits.length === MAX_VISITS) {
      break;
    }
  }
  return visits;
}
