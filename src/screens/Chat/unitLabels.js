import { formatEquipmentName } from '@sightglass/domain/records/equipment';

/** Names `unit`, with its serial or position when another unit of the job has the same name. */
export function formatUnitLabel(unit, equipment) {
  const name = formatEquipmentName(unit);
  const sameNameUnits = equipment.filter(
    other => formatEquipmentName(other) === name,
  );
  return sameNameUnits.length > 1
    ? `${name} (${unit.serial ?? sameNameUnits.indexOf(unit) + 1})`
    : name;
}
