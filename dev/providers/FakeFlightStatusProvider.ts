import type { FlightStatusProvider } from '@stopfolio/backend/src/lookups/lookup-providers';
import type { FlightLeg, FlightQuery, FlightStatus } from '@stopfolio/core/flights/flightStatus';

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
const DEFAULT_LEGS: LegRow[] = [['delayed', 20, ['LHR', '09:40', 'B36'], ['LIS', '12:25', null]]];

/** ZZ404 does not exist, ZZ410 has two legs, ZZ500 is cancelled, and any other is LHR–LIS, late. */
export class FakeFlightStatusProvider implements FlightStatusProvider {
  async getFlightStatus({ number, date }: FlightQuery): Promise<FlightStatus> {
    const legs = (LEGS_BY_FLIGHT_NUMBER[number] ?? DEFAULT_LEGS).map(
      ([status, delayMinuteCount, departure, arrival]) => {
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
      },
    );
    return { legs, attribution: 'Sample flight data' };
  }
}
