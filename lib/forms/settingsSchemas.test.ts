import { createOrganisationSchema, fieldSchema, passwordChangeSchema } from './settingsSchemas';

const organisationSchema = createOrganisationSchema('Europe/Unknown_To_Device');
const organisationForm = {
  name: 'Camden',
  default_centre: { lat: 51.54, lng: -0.14 },
  annual_burning_hours: '4100',
  currency: 'GBP',
  time_zone: 'Europe/London',
  energy_price_per_kwh: '',
};

test.each([
  ['currency', ' eur', 'EUR'],
  ['time_zone', 'america/new york ', 'America/New_York'],
  ['time_zone', 'Europe/Unknown_To_Device', 'Europe/Unknown_To_Device'],
  ['energy_price_per_kwh', '0,2845', '0.2845'],
  ['energy_price_per_kwh', '', null],
])('the organisation form reads %s "%s" as %p', (name, text, expectedValue) => {
  expect(organisationSchema.parse({ ...organisationForm, [name]: text })[name]).toBe(expectedValue);
});

test.each([
  ['annual_burning_hours', ''],
  ['annual_burning_hours', '8761'],
  ['annual_burning_hours', '4,100'],
  ['annual_burning_hours', '4.100'],
  ['currency', '£'],
  ['time_zone', 'Camden'],
  ['time_zone', ''],
  ['energy_price_per_kwh', '0.28451'],
])('the organisation form refuses %s "%s"', (name, text) => {
  expect(organisationSchema.safeParse({ ...organisationForm, [name]: text }).error.issues[0].path).toEqual([
    name,
  ]);
});

test('pasted options lose blank lines, outer spaces and repeats', () => {
  const form = {
    label: 'Owner',
    kind: 'choice',
    required: false,
    hidden: false,
    optionLines: 'Council\r\n\r\n Parish \r\nCouncil',
  };

  expect(fieldSchema.parse(form).options).toEqual(['Council', 'Parish']);
});

test('the length of a password is limited in bytes', () => {
  const { error } = passwordChangeSchema.safeParse({ current_password: 'old', new_password: 'é'.repeat(37) });

  expect(error.issues[0].message).toBe('Use a shorter password.');
});
