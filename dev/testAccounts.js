export const TEST_ACCOUNTS = [
  {
    email: 'tech@example.com',
    name: 'Dana Reyes',
    role: 'technician',
  },
  {
    email: 'tech2@example.com',
    name: 'Sam Okafor',
    role: 'technician',
  },
  {
    email: 'admin@example.com',
    name: 'Morgan Lee',
    role: 'admin',
  },
];
