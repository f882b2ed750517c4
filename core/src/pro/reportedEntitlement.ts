import { millisecondsInDay } from 'date-fns/constants';

/**
 * How long after `checkedAt` a phone's report without `expiresAt` holds on the account. Google
 * Play gives the app no expiry date.
 */
export const OPEN_ENDED_LIFETIME_MS = 45 * millisecondsInDay;
