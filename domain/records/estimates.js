import { defineRecordType } from './defineRecordType.js';

export const estimateType = defineRecordType({
  collection: 'estimates',
  label: 'Estimate',
  createFields: {},
  patchFields: {},
});
