/** The sample sign-ins that the terminal and the inbox page list. All of these people and practices are invented. */
export const SAMPLE_ACCOUNTS = {
  owner: { email: 'office@example.com', description: 'Owner of Lakeview Dental, with three branches' },
  delegate: { email: 'delegate@example.com', description: 'Delegate at Lakeview Dental' },
  hygienist: {
    email: 'hygienist@example.com',
    description: 'Hygienist, a Lakeview favorite, one shift from a gift card',
  },
  assistant: { email: 'assistant@example.com', description: 'Assistant with an invitation waiting' },
  dentist: { email: 'dentist@example.com', description: 'Dentist' },
  unverified: { email: 'new@example.com', description: 'Hygienist whose license awaits review' },
  staff: { email: 'staff@example.com', description: 'Staff, for `npm run staff`' },
};
