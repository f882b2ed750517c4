import { minutes } from '@nestjs/throttler';
import {
  flightStatusSchema,
  type FlightQuery,
  type FlightStatus,
} from '@stopfolio/core/flights/flightStatus';
import type { FlightStatusProvider } from '../lookups/lookup-providers';
import {
  buildProviderUrl,
  parseJsonBody,
  ProviderClient,
  type ProviderOptions,
} from '../lookups/provider-client';

/** A client of the JSON contract in docs/providers.md. */
export class FlightStatusClient implements FlightStatusProvider {
  private readonly client: ProviderClient<FlightStatus>;

  constructor(private readonly options: ProviderOptions) {
    this.client = new ProviderClient({
      ...options,
      name: 'flights',
      cacheTtlMs: minutes(1),
      parseBody: body => parseJsonBody(body, flightStatusSchema),
    });
  }

  getFlightStatus({ number, date }: FlightQuery): Promise<FlightStatus> {
    return this.client.getResult(buildProviderUrl(this.options.url, '', { number, date }));
  }
}
