import type { Airport } from '../../../airports/AirportDirectory';
import type { Span } from '../text/Token';

/** A run of tokens that may name one end of a journey. */
export interface Endpoint extends Span {
  name: string;
  /** Equal for mentions of one place. */
  key: string;
  /** How much it looks like a place, whatever its position: from about −3 to 4. */
  score: number;
  airport?: Airport;
  /** The text names only a city that has several large airports. */
  isAmbiguous?: boolean;
}
