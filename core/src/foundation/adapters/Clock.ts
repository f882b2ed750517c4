export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  /** The device's IANA time zone. */
  getTimeZone(): string;
}
