import { sql } from 'kysely';
import { createUserRepository } from './auth/userRepository.js';
import { createManualRepository } from './manuals/manualRepository.js';
import { createRecordRepository } from './records/recordRepository.js';

export const createRepositories = database => ({
  checkConnection: () => sql`select 1`.execute(database),
  users: createUserRepository(database),
  manuals: createManualRepository(database),
  records: createRecordRepository(database),
});
