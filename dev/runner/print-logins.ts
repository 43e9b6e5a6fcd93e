import logins from '@/dev/demo/logins.json';

const organisationDescriptions: Record<string, string> = {
  demo: 'of the demo organisation',
  empty: 'of an empty organisation',
  none: 'without an organisation',
};

export function printLogins(users = logins.users): void {
  console.log(`\nTest logins (password: ${logins.password})`);
  for (const { email, role, organisation } of users) {
    console.log(`  ${email.padEnd(32)}${role} ${organisationDescriptions[organisation]}`);
  }
  console.log('\nCtrl-C stops everything.\n');
}
