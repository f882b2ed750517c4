import type { RecordStore } from '../storage/RecordStore';
import { addCalendarDays, getLocalDateTime, getToday } from '../foundation/time/calendarDates';
import { getInstantMs } from '../foundation/time/localDateTimes';
import type { DocumentKind } from '../records/documentDeclaration';

export const REMINDERS_KEY = 'documentReminders';
export const REMINDER_TIME = '09:00';

/** Holds nothing that the user typed, since a title may contain the document's number. */
export interface DocumentReminder {
  documentId: string;
  kind: DocumentKind;
  expiresOn: string;
  reminderDaysBefore: number;
  remindOn: string;
}

/**
 * Stores and returns this device's reminders for unexpired documents. One whose date has passed
 * moves to the next 09:00, once: it keeps that date until the expiry or the lead time is edited.
 */
export function planReminders(store: RecordStore): Promise<DocumentReminder[]> {
  return store.runTransaction(async transaction => {
    const today = getToday(store.clock);
    const now = getLocalDateTime(transaction.timeMs, store.clock.getTimeZone());
    const earliestDate = now < `${today}T${REMINDER_TIME}` ? today : addCalendarDays(today, 1);
    const storedReminders = (await store.getLocalValue<DocumentReminder[]>(REMINDERS_KEY)) ?? [];

    const reminders = (await store.listRecords('document')).flatMap(({ id, data }) => {
      const { kind, expiresOn, reminderDaysBefore } = data;
      if (!expiresOn || expiresOn < today || data.replaced) {
        return [];
      }
      const storedReminder = storedReminders.find(
        reminder =>
          reminder.documentId === id &&
          reminder.expiresOn === expiresOn &&
          reminder.reminderDaysBefore === reminderDaysBefore,
      );
      const dueDate = addCalendarDays(expiresOn, -reminderDaysBefore);
      const remindOn =
        storedReminder?.remindOn ?? (dueDate < earliestDate ? earliestDate : dueDate);
      return remindOn > expiresOn
        ? []
        : [{ documentId: id, kind, expiresOn, reminderDaysBefore, remindOn }];
    });

    if (JSON.stringify(reminders) !== JSON.stringify(storedReminders)) {
      transaction.setLocalValue(REMINDERS_KEY, reminders);
    }
    return reminders;
  });
}

export function getReminderTimeMs({ remindOn }: DocumentReminder, timeZone: string): number {
  return getInstantMs(`${remindOn}T${REMINDER_TIME}`, timeZone)!;
}
