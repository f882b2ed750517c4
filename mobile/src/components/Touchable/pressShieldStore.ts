import type { Point } from '@stopfolio/core/foundation/geometry';
import { create } from 'zustand';
import { sizes } from '../../theme/tokens';

/** The systems' default double-click interval. */
const SHIELD_DURATION_MS = 500;
/** A view that changes later than this after a press is not taken for its result. */
const PRESS_EXPIRY_MS = 3000;
export const SHIELD_RADIUS = sizes.floatingButton / 2;

export interface PressEvent {
  currentTarget: unknown;
  /** In a browser, `detail` counts the clicks in quick succession at one position. */
  nativeEvent?: { pageX?: number; pageY?: number; detail?: number };
}

/** `center` is the position, in the window, at which presses are blocked. */
export const usePressShieldStore = create<{ center: Point | null }>(() => ({ center: null }));

let recentPress: { position: Point; controlId?: string } | undefined;
let lastPressedTarget: unknown;
let expiryTimer: ReturnType<typeof setTimeout> | undefined;
let shieldTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * Records a press, unless it was meant for a view that has since changed: a phone can deliver a
 * touch that began before the shield was drawn, and a control can move under a double click.
 */
export function acceptPress(event?: PressEvent, controlId?: string): boolean {
  const { pageX = 0, pageY = 0, detail: clickCount = 1 } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader reports no position.
  const position = clickCount > 0 && (pageX || pageY) ? { x: pageX, y: pageY } : undefined;
  const hasTargetChanged = clickCount > 1 && event?.currentTarget !== lastPressedTarget;
  if (hasTargetChanged || (position && isShielded(position))) {
    return false;
  }
  lastPressedTarget = event?.currentTarget;
  recentPress = position && { position, controlId };
  clearTimeout(expiryTimer);
  expiryTimer = position && setTimeout(() => (recentPress = undefined), PRESS_EXPIRY_MS);
  return true;
}

/**
 * Briefly blocks presses where the last one was, because something else is now there. With
 * `controlId`, does so only if that control took the press.
 */
export function showPressShield(controlId?: string): void {
  if (recentPress && (controlId === undefined || controlId === recentPress.controlId)) {
    usePressShieldStore.setState({ center: recentPress.position });
    clearTimeout(shieldTimer);
    shieldTimer = setTimeout(hidePressShield, SHIELD_DURATION_MS);
  }
}

export function hidePressShield(): void {
  usePressShieldStore.setState({ center: null });
}

function isShielded({ x, y }: Point): boolean {
  const { center } = usePressShieldStore.getState();
  return (
    center !== null && Math.max(Math.abs(x - center.x), Math.abs(y - center.y)) < SHIELD_RADIUS
  );
}
