import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ProFeature } from '@stopfolio/core/pro/proAccess';
import type { TripTabName } from './tripTabs';

/** A screen receives its route's parameters as props. They travel in the URL, so they are text. */
export type RootRouteParams = {
  TripList: undefined;
  TripEditor: { tripId?: string } | undefined;
  TripDetail: { tripId: string } & Partial<NavigatorScreenParams<Record<TripTabName, undefined>>>;
  StopEditor: { tripId: string; stopId?: string };
  Search: undefined;

  CardDetail: { cardId: string };
  Ticket: { cardId: string };
  /** Edits `cardId`, duplicates `sourceCardId`, or starts a card of `type` on `date`. */
  CardEditor: {
    tripId: string;
    cardId?: string;
    sourceCardId?: string;
    type?: string;
    date?: string;
    endDate?: string;
  };

  ExpenseEditor: { tripId: string; expenseId?: string };

  ReceiptScanner: { tripId: string };
  ReceiptReview: { tripId: string; scanId: string };

  DocumentList: undefined;
  DocumentDetail: { documentId: string };
  DocumentEditor: { tripId?: string; documentId?: string; batchId?: string };
  FileDestination: { batchId?: string; tripId?: string };

  PinEditor: { cardId: string };

  Converter: { tripId: string };
  Phrasebook: { tripId: string };
  WorldClock: { tripId: string };

  ShareTrip: { tripId: string };
  ImportTrip: undefined;
  AddBooking: { tripId?: string };

  Settings: undefined;
  Privacy: undefined;
  Trash: undefined;
  About: undefined;

  Account: undefined;

  Paywall: { feature?: ProFeature; example?: 'itinerary' | 'expenses' };

  Shortcut: { shortcut: string };
};
