import { z } from 'zod';

/** Keeps a typed amount as text, so it is never rounded: "1,250.50" gives "1250.50" and "12,5" gives "12.5". */
export const amountSchema = z
  .string()
  .trim()
  .transform((text) =>
    /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(text) ? text.replaceAll(',', '') : text.replace(',', '.'),
  )
  .pipe(z.string().regex(/^\d{1,10}(\.\d{1,2})?$/, 'Enter an amount, such as 185.50.'));
