import { defineRecordType } from './defineRecordType.js';

export const planType = defineRecordType({
  collection: 'plans',
  label: 'Repair plan',
  createFields: {},
  patchFields: {},
});
