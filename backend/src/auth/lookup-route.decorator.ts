import { applyDecorators } from '@nestjs/common';
import { minutes, Throttle } from '@nestjs/throttler';
import { AllowGuests } from './allow-guests.decorator';

/** Marks a look-up controller or route. Requests carry no token, and count per network address. */
export function LookupRoute(requestsPerMinute: number): MethodDecorator & ClassDecorator {
  return applyDecorators(
    AllowGuests(),
    Throttle({ default: { ttl: minutes(1), limit: requestsPerMinute } }),
  );
}
