import * as z from 'zod';

/** A decimal number in a URL. `z.coerce.number` would read an empty parameter as 0. */
export const numberParameterSchema = z.string().regex(z.regexes.number).transform(Number);
