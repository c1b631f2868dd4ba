export const NAMEPLATE_LABELS = {
  manufacturer: 'Manufacturer',
  model: 'Model',
  serial: 'Serial number',
  voltage: 'Voltage',
  phase: 'Phase',
  refrigerant: 'Refrigerant',
  charge: 'Charge',
};
