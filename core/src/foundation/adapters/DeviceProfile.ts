export interface DeviceProfile {
  /** BCP 47 tag for dates and numbers. */
  locale: string;
  countryCode: string | null;
  defaultServerOrigin: string | null;
  /** False in a browser, which talks only to its own origin. */
  canChangeServer: boolean;
}
