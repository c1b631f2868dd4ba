import {
  getManufacturerKey,
  listMatchingManuals,
} from '@sightglass/domain/manuals/manualMatching';
import { equipmentType } from '@sightglass/domain/records/equipment';
import { AVAILABLE_MANUALS, requireManual } from '../manuals/manualRecords.js';
import { saveRecord } from '../records/recordWrites.js';

/** Returns the manuals that `assignManual` chooses from. Throws 404 when the technician chose an unknown manual. */
export async function loadCandidateManuals(manuals, unit) {
  if (unit.isManualChosen) {
    await requireManual(manuals, unit.manualId);
  }
  return manuals.listManuals({
    filter: {
      ...AVAILABLE_MANUALS,
      manufacturerKey: getManufacturerKey(unit.manufacturer),
    },
  });
}

export const assignManual = (unit, candidates) =>
  unit.isManualChosen
    ? unit
    : {
        ...unit,
        manualId: listMatchingManuals(candidates, unit)[0]?.id ?? null,
      };

/** Matches the units of all jobs that are not closed against the current library. */
export async function rematchEquipment({ manuals, records }) {
  const candidatesByManufacturer = new Map();
  for (const { ownerId, unit } of await records.listEquipmentInOpenJobs()) {
    if (!candidatesByManufacturer.has(unit.manufacturer)) {
      candidatesByManufacturer.set(
        unit.manufacturer,
        await loadCandidateManuals(manuals, unit),
      );
    }
    const assigned = assignManual(
      unit,
      candidatesByManufacturer.get(unit.manufacturer),
    );
    if (assigned.manualId !== unit.manualId) {
      await records.transact(ownerId, async transaction => {
        const current = await transaction.find(
          equipmentType.collection,
          unit.id,
        );
        // A write since the listing has matched the unit itself.
        if (current?.version === unit.version) {
          await saveRecord(transaction, equipmentType, assigned, current);
        }
      });
    }
  }
}
