import * as z from 'zod';
import { allowNull, idSchema, longTextSchema, shortTextSchema } from './fieldSchemas';

export const BARCODE_FORMATS = ['qr', 'aztec', 'pdf417', 'dataMatrix', 'code128'] as const;

export const barcodeSchema = z.looseObject({
  format: z.enum(BARCODE_FORMATS),
  /** The exact bytes in Base64, because rail tickets hold binary data. */
  payload: longTextSchema,
});

/** A person on one booking. It is not linked to the budget's `traveler` records. */
export const cardTravelerSchema = z.looseObject({
  id: idSchema,
  name: shortTextSchema,
  seat: shortTextSchema,
  /** The `mediaId` of the card's attachment that is this person's ticket. */
  ticketId: allowNull(idSchema),
  barcode: allowNull(barcodeSchema).catch(null),
});

export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];
export type Barcode = z.output<typeof barcodeSchema>;
export type CardTraveler = z.output<typeof cardTravelerSchema>;
