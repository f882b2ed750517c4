import { applyDecorators } from '@nestjs/common';
import { minutes, Throttle } from '@nestjs/throttler';
import { AllowGuests } from './allow-guests.decorator';
import { findPrincipal } from './principal';

const SIGNED_IN_FACTOR = 10;

/**
 * Marks a look-up controller or route. A valid token only raises the rate limit: requests are
 * counted per network address, never per account.
 */
export function LookupRoute(guestRequestsPerMinute: number): MethodDecorator & ClassDecorator {
  return applyDecorators(
    AllowGuests(),
    Throttle({
      default: {
        ttl: minutes(1),
        limit: context => guestRequestsPerMinute * (findPrincipal(context) ? SIGNED_IN_FACTOR : 1),
      },
    }),
  );
}
