import * as z from 'zod';

/** The body of `GET /capabilities`: what the operator of a server has set up. */
export const capabilitiesSchema = z.object({
  addresses: z.boolean(),
  weather: z.boolean(),
  rates: z.boolean(),
  flightStatus: z.boolean(),
  mapTiles: z.boolean(),
  requiresInvitation: z.boolean(),
  includesPro: z.boolean().describe('Every account has Pro'),
});

export type Capabilities = z.output<typeof capabilitiesSchema>;
