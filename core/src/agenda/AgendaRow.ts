import type { DueEvent } from './listDueEvents';

/** Until then, the night and the evening's plans belong to the previous date. */
export const NIGHT_END_TIME = '04:00';

/** `departed` is a journey that may still be under way, because its arrival time is unknown. */
export type AgendaStatus = 'current' | 'departed' | 'next' | 'later' | 'checkOut' | 'tonight';

export interface AgendaRow {
  status: AgendaStatus;
  /** For a stay, its check-in. A flight's instants include its known delay. */
  event: DueEvent;
  /** When the traveler needs the booking. Rows are in this order. */
  neededAtMs: number;
}

export interface TripTime {
  nowMs: number;
  /** The date and the `HH:mm` where the traveler is. */
  today: string;
  time: string;
}
