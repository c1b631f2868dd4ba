import { defineRecordType } from './defineRecordType.js';

export const findingType = defineRecordType({
  collection: 'findings',
  label: 'Finding',
  createFields: {},
  patchFields: {},
});
