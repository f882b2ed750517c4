export interface PressEvent {
  currentTarget: unknown;
  /** In a browser, `detail` counts the clicks in quick succession at one position. */
  nativeEvent?: object;
}

let lastPressedTarget: unknown;

/**
 * False for the second click of a double click when it lands on another control than the first,
 * such as a row of the sheet that the first click opened.
 */
export function acceptPress(event?: PressEvent): boolean {
  const { detail: clickCount = 1 }: { detail?: number } = event?.nativeEvent ?? {};
  if (clickCount > 1) {
    return event?.currentTarget === lastPressedTarget;
  }
  lastPressedTarget = event?.currentTarget;
  return true;
}
