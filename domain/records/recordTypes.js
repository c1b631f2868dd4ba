import { equipmentType } from './equipment.js';
import { jobType } from './jobs.js';
import { messageType } from './messages.js';

/** Record types by collection name. A type follows the types that it references. */
export const RECORD_TYPES = Object.fromEntries(
  [jobType, equipmentType, messageType].map(type => [type.collection, type]),
);
