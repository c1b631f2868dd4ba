export const TEST_ACCOUNTS = [
  {
    email: 'tech@example.com',
    name: 'Dana Reyes',
    role: 'technician',
    description: 'Technician with sample jobs',
  },
  {
    email: 'tech2@example.com',
    name: 'Sam Okafor',
    role: 'technician',
    description: 'Technician without jobs',
  },
  {
    email: 'admin@example.com',
    name: 'Morgan Lee',
    role: 'admin',
    description: 'Administrator',
  },
];
