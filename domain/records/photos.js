import { defineRecordType } from './defineRecordType.js';

export const photoType = defineRecordType({
  collection: 'photos',
  label: 'Photo',
  createFields: {},
  patchFields: {},
});
