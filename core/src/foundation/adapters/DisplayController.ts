export interface DisplayController {
  /** False in a browser, where only the user can change the brightness. */
  readonly controlsBrightness: boolean;
  /** Keeps the screen awake and at full brightness. Returns the function that ends the request. */
  keepScreenBright(): () => void;
}
