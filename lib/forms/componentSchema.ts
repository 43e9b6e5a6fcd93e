import { z } from 'zod';

import type { ComponentInput } from '@/types/api';

import { toFieldText } from './customValues';
import {
  createNameSchema,
  createNumberSchema,
  createTextSchema,
  MAX_DESCRIPTION_LENGTH,
} from './textSchemas';

export const wattageSchema = createNumberSchema(
  'Enter watts from 0 to 100,000.',
  (watts) => watts >= 0 && watts <= 100_000,
);

export const guaranteeMonthsSchema = createNumberSchema(
  'Enter whole months, up to 600.',
  (months) => Number.isInteger(months) && months >= 0 && months <= 600,
);

/** Parses a ComponentDraft into a ComponentInput without an id. */
export const componentSchema = z.object({
  kind: createNameSchema('Say what the component is.'),
  make: createTextSchema(MAX_DESCRIPTION_LENGTH),
  wattage_w: wattageSchema.transform((watts) => watts ?? undefined),
  supplier: createTextSchema(MAX_DESCRIPTION_LENGTH),
  installed_on: z.string().transform((date) => date || undefined),
  guarantee_months: guaranteeMonthsSchema.transform((months) => months ?? 0),
});

/** The text of a component's inputs. */
export type ComponentDraft = z.input<typeof componentSchema>;

export function toComponentDraft(component: Partial<ComponentInput> = {}): ComponentDraft {
  return {
    kind: toFieldText(component.kind),
    make: toFieldText(component.make),
    wattage_w: toFieldText(component.wattage_w),
    supplier: toFieldText(component.supplier),
    installed_on: toFieldText(component.installed_on),
    guarantee_months: toFieldText(component.guarantee_months || undefined),
  };
}
