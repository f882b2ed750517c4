import * as z from 'zod';
import { allowNull, shortTextSchema } from '../records/fieldSchemas';

/** An IATA or ICAO airline code, one to four digits and an optional suffix letter. */
export const FLIGHT_NUMBER_PATTERN = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])(\d{1,4})([A-Z]?)$/;

const airportTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);
const labelSchema = allowNull(z.string().trim().max(20));

const flightEndpointSchema = z.object({
  /** The scheduled airport's IATA code. Only the sole leg of a flight may omit it. */
  airport: allowNull(z.string().regex(/^[A-Z]{3}$/)),
  scheduledAt: allowNull(airportTimeSchema),
  /** The estimate before the event and the actual time after it. */
  expectedAt: allowNull(airportTimeSchema),
  terminal: labelSchema,
  gate: labelSchema,
});

const flightLegSchema = z.object({
  status: z
    .enum([
      'scheduled',
      'delayed',
      'boarding',
      'departed',
      'landed',
      'cancelled',
      'diverted',
      'unknown',
    ])
    .catch('unknown'),
  departure: flightEndpointSchema,
  arrival: flightEndpointSchema,
  baggageBelt: labelSchema,
});

/** The body of `GET /flights/status`, and of the provider's answer (docs/providers.md). */
export const flightStatusSchema = z.object({
  legs: z.array(flightLegSchema).max(20),
  attribution: shortTextSchema,
});

export type FlightStatus = z.output<typeof flightStatusSchema>;
export type FlightLeg = z.output<typeof flightLegSchema>;
export type FlightEndpoint = z.output<typeof flightEndpointSchema>;

export interface FlightQuery {
  number: string;
  /** The scheduled departure date, local to the departure airport. */
  date: string;
}
