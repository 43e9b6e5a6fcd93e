import { z } from 'zod';

import { resolveTimeZone } from '@/lib/format/dates';
import type { FieldKind, Priority, Role } from '@/types/api';

import {
  createNameSchema,
  createNumberSchema,
  createRequiredNumberSchema,
  MAX_NAME_LENGTH,
} from './textSchemas';

const HOURS_PER_YEAR = 8760;
const MAX_OPTION_COUNT = 200;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

/** storedTimeZone is accepted as it is, because this device may not know it or may spell it differently. */
export const createOrganisationSchema = (storedTimeZone: string) =>
  z.object({
    name: createNameSchema('Enter a name.'),
    default_centre: z.object({ lat: z.number(), lng: z.number() }),
    annual_burning_hours: createRequiredNumberSchema(
      'Enter whole hours from 1 to 8,760.',
      (hours) => Number.isInteger(hours) && hours >= 1 && hours <= HOURS_PER_YEAR,
    ),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'Use a three-letter code, such as GBP.'),
    time_zone: z
      .string()
      .trim()
      .transform((name) => (name === storedTimeZone ? name : resolveTimeZone(name)))
      .pipe(z.string('Use a region and city, such as Europe/London.')),
    energy_price_per_kwh: createNumberSchema('Enter a price such as 0.28, with up to 4 decimals.', (price) =>
      /^\d{1,6}(\.\d{1,4})?$/.test(String(price)),
    ).transform((price) => price?.toString() ?? null),
  });

export const assetTypeSchema = z.object({
  name: createNameSchema('Enter a name, such as Column.'),
  icon: z.string(),
  default_fault_code_id: z.string().min(1, 'Choose a default fault.'),
  is_lighting: z.boolean(),
  is_feeder_pillar: z.boolean(),
});

export const fieldSchema = z
  .object({
    label: createNameSchema('Enter a name, such as Height.'),
    kind: z.custom<FieldKind>(),
    optionLines: z.string(),
    required: z.boolean(),
    hidden: z.boolean(),
  })
  .transform(({ optionLines, ...field }, context) => {
    const lines = field.kind === 'choice' ? optionLines.split('\n') : [];
    const options = [...new Set(lines.map((line) => line.trim()).filter(Boolean))];
    const message = findOptionsError(options);
    if (field.kind === 'choice' && message) {
      context.addIssue({ code: 'custom', path: ['optionLines'], message });
    }
    return { ...field, options };
  });

function findOptionsError(options: string[]): string | undefined {
  if (options.length === 0) {
    return 'Enter at least one option.';
  }
  if (options.length > MAX_OPTION_COUNT || options.some((option) => option.length > MAX_NAME_LENGTH)) {
    return `Use up to ${MAX_OPTION_COUNT} options, each of ${MAX_NAME_LENGTH} characters or fewer.`;
  }
}

export const faultCodeSchema = z.object({
  label: createNameSchema('Describe the fault, such as Lamp out.'),
  code: createNameSchema('Enter a short code.'),
  default_priority: z.custom<Priority>(),
  check_guarantees: z.boolean(),
  hidden: z.boolean(),
});

const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'Use a shorter password.',
  );

const userProfileSchema = z.object({
  display_name: createNameSchema('Enter a name.'),
  role: z.custom<Role>(),
});

export const newUserSchema = userProfileSchema.extend({
  email: z.string().trim().pipe(z.email('Enter an email address.')),
  password: passwordSchema,
});

export const userPatchSchema = userProfileSchema.extend({
  active: z.boolean(),
  password: z
    .string()
    .transform((password) => password || undefined)
    .pipe(passwordSchema.optional()),
});

export const passwordChangeSchema = z.object({
  current_password: z.string().min(1, 'Enter your current password.'),
  new_password: passwordSchema,
});
