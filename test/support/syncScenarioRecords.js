import { buildEditPatch } from '@sightglass/domain/estimates/patches';

const defineField = (name, toValue = marker => `value ${marker}`) => ({
  name,
  readValue: record => record[name],
  buildFields: marker => ({ [name]: toValue(marker) }),
  buildPatch: (record, fields) => fields,
});

const linesField = {
  ...defineField('lines', marker => [
    { kind: 'part', description: `value ${marker}`, qty: 1, unitPrice: marker },
  ]),
  readValue: estimate => estimate.lines[0].description,
  buildPatch: buildEditPatch,
};

/**
 * The records that a sync scenario writes. Each write gives one of `fields` a value that no other write uses.
 * `references` maps a field to the collection that it names.
 */
export const SCENARIO_RECORDS = {
  jobs: {
    input: { siteLabel: 'Roof' },
    fields: [defineField('customerName'), defineField('notes')],
  },
  equipment: {
    input: { manufacturer: 'Acme' },
    fields: [defineField('model'), defineField('serial')],
    references: { nameplatePhotoId: 'photos' },
  },
  photos: {
    fields: [defineField('lng', marker => marker / 100)],
    references: { equipmentId: 'equipment' },
  },
  messages: {
    input: { channel: 'text' },
    fields: [defineField('text')],
    references: { equipmentId: 'equipment' },
  },
  findings: {
    input: { confidence: 'low' },
    fields: [defineField('summary'), defineField('probableCause')],
    references: { equipmentId: 'equipment' },
  },
  parts: {
    fields: [defineField('name'), defineField('mpn')],
    references: { equipmentId: 'equipment', photoId: 'photos' },
  },
  estimates: {
    input: { taxRate: 8, currency: 'USD', validUntil: '2027-03-01' },
    fields: [linesField],
    references: { findingId: 'findings' },
  },
};
