import { Reflector } from '@nestjs/core';

/** Opens a route to requests without a valid access token. Every other route requires one. */
export const AllowGuests = Reflector.createDecorator<void, true>({ transform: () => true });
