import * as z from 'zod';
import { LIMITS } from '../foundation/limits';

// The browser's Content-Security-Policy forbids the code generation that zod would probe for.
z.config({ jitless: true });

export const idSchema = z.guid();
export const calendarDateSchema = z.iso.date();
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);
export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const timeZoneSchema = z.string().regex(/^[A-Za-z][\w+\-/]{1,63}$/);
/** An exact decimal with a point and no grouping, such as `-1234.50`. */
export const decimalSchema = z.string().regex(/^-?\d{1,15}(\.\d{1,20})?$/);
/** Wall-clock `YYYY-MM-DDTHH:mm`, or `YYYY-MM-DD` when the time is not known. */
export const localDateTimeSchema = z.union([
  calendarDateSchema,
  z.iso.datetime({ local: true, precision: -1 }).length(16),
]);

export const nameSchema = z.string().trim().min(1).max(LIMITS.shortTextLength);
export const shortTextSchema = z.string().trim().max(LIMITS.shortTextLength).default('');
export const longTextSchema = z.string().max(LIMITS.longTextLength).default('');

/** An absent value is stored as null. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}
