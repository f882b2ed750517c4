import type { FlightStatusProvider } from '@stopfolio/backend/src/lookups/lookup-providers';
import {
  flightStatusSchema,
  type FlightLeg,
  type FlightQuery,
  type FlightStatus,
} from '@stopfolio/core/flights/flightStatus';

type EndpointRow = [airport: string, scheduledTime: string, gate: string | null];
type LegRow = [
  status: FlightLeg['status'],
  delayMinuteCount: number,
  departure: EndpointRow,
  arrival: EndpointRow,
];

const LEGS_BY_FLIGHT_NUMBER: Record<string, LegRow[]> = {
  ZZ404: [],
  ZZ410: [
    ['landed', 0, ['OSL', '08:00', 'A4'], ['TRD', '08:55', null]],
    ['delayed', 35, ['TRD', '09:25', '31'], ['BOO', '10:25', null]],
  ],
  ZZ500: [['cancelled', 0, ['LIS', '14:10', null], ['FCO', '18:05', null]]],
};

/** ZZ404 does not exist, ZZ410 has two legs, ZZ500 is cancelled, and any other fits any card. */
export class FakeFlightStatusProvider implements FlightStatusProvider {
  async getFlightStatus({ number, date }: FlightQuery): Promise<FlightStatus> {
    const attribution = 'Sample flight data';
    const rows = LEGS_BY_FLIGHT_NUMBER[number];
    if (!rows) {
      const leg = {
        status: 'scheduled',
        departure: { terminal: '2', gate: 'B36' },
        arrival: { terminal: '1' },
      };
      return flightStatusSchema.parse({ legs: [leg], attribution });
    }
    const legs = rows.map(([status, delayMinuteCount, departure, arrival]) => {
      const createEndpoint = ([
        airport,
        scheduledTime,
        gate,
      ]: EndpointRow): FlightLeg['arrival'] => {
        const scheduledAt = `${date}T${scheduledTime}`;
        const expectedAt = new Date(Date.parse(`${scheduledAt}Z`) + delayMinuteCount * 60_000)
          .toISOString()
          .slice(0, 16);
        return { airport, scheduledAt, expectedAt, terminal: '1', gate };
      };
      return {
        status,
        departure: createEndpoint(departure),
        arrival: createEndpoint(arrival),
        baggageBelt: status === 'landed' ? '3' : null,
      };
    });
    return { legs, attribution };
  }
}
