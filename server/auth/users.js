import { DEFAULT_SETTINGS } from '@sightglass/domain/settings';
import { nanoid } from 'nanoid';

export const buildUser = ({ name, email, role, status }) => ({
  id: nanoid(),
  authSubject: nanoid(32),
  name,
  email,
  role,
  status,
  ...DEFAULT_SETTINGS,
  createdAt: new Date().toISOString(),
});
