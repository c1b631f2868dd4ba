import { nanoid } from 'nanoid';

export const buildUser = ({ name, email, role, status }) => ({
  id: nanoid(),
  authSubject: nanoid(32),
  name,
  email,
  role,
  status,
  laborRate: 0,
  taxRate: 0,
  currency: 'USD',
  createdAt: new Date().toISOString(),
});
