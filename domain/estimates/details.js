import dayjs from 'dayjs';
import { detailsSchema } from './schemas.js';

/**
 * Returns the `sentAt` and `details` that sending `estimate` now would fix.
 *
 * @param {{find, list}} reader one user's records, on the server or on the tablet
 */
export async function captureDetails(
  reader,
  { jobId, findingId, number },
  { technicianName, company },
) {
  const job = await reader.find('jobs', jobId);
  const finding = findingId && (await reader.find('findings', findingId));
  const equipment = await reader.list('equipment', { jobId });
  const diagnosedUnit = equipment.find(
    unit => unit.id === finding?.equipmentId,
  );
  const now = dayjs();
  return {
    sentAt: now.toISOString(),
    details: detailsSchema.parse({
      ...job,
      number,
      issuedOn: now.format('YYYY-MM-DD'),
      technicianName,
      company,
      equipment: diagnosedUnit ? [diagnosedUnit] : equipment,
    }),
  };
}
