import { COMMON_RULES } from './commonRules';
import { FREE_LEG_RULES } from './freeLegRules';
import type { Grammar } from './Grammar';
import { JOURNEY_RULES } from './journeyRules';
import { LABEL_RULES } from './labelRules';
import { NON_BOOKING_RULES } from './nonBookingRules';
import { RENTAL_RULES } from './rentalRules';
import { STAY_RULES } from './stayRules';
import { VEHICLE_RULES } from './vehicleRules';
import { VISIT_RULES } from './visitRules';

export const RULES: Grammar = {
  ...LABEL_RULES,
  ...COMMON_RULES,
  ...STAY_RULES,
  ...JOURNEY_RULES,
  ...FREE_LEG_RULES,
  ...VEHICLE_RULES,
  ...RENTAL_RULES,
  ...VISIT_RULES,
  ...NON_BOOKING_RULES,
};
