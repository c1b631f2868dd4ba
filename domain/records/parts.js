import { defineRecordType } from './defineRecordType.js';

export const partType = defineRecordType({
  collection: 'parts',
  label: 'Part',
  createFields: {},
  patchFields: {},
});
