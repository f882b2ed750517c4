import { expect, type Page } from '@playwright/test';
import { fillField, pressButton } from './actions';

export interface ScreenState {
  /** A route's name, followed by the tab or state if there are several. */
  name: string;
  path: string;
  enterState?: (page: Page) => Promise<void>;
}

const openDialog = (buttonName: string | RegExp) => async (page: Page) => {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
};

/** Every screen, for the data of `seedFilledTrip`. */
export function listScreens({ tripId, hotelId, flightId, passportId, scanId }): ScreenState[] {
  const tripPath = `/trips/${tripId}`;
  return [
    { name: 'TripList', path: '/' },
    { name: 'TripEditor', path: `/edit-trip/${tripId}` },
    { name: 'TripEditor date', path: '/edit-trip', enterState: openDialog(/^Dates/) },
    { name: 'TripEditor currency', path: '/edit-trip', enterState: openDialog(/^Home currency/) },
    ...['cards', 'timeline', 'route', 'budget', 'packing', 'documents', 'gallery', 'tools'].map(
      tab => ({ name: `TripDetail ${tab}`, path: `${tripPath}/${tab}` }),
    ),
    {
      name: 'TripDetail settle',
      path: `${tripPath}/budget`,
      enterState: page => page.getByRole('radio', { name: 'Settle' }).click(),
    },
    { name: 'StopEditor', path: `${tripPath}/edit-stop` },
    { name: 'CardDetail flight', path: `/cards/${flightId}` },
    {
      name: 'CardDetail conflict',
      path: `/cards/${flightId}`,
      enterState: openDialog('Compare versions'),
    },
    { name: 'CardDetail hotel', path: `/cards/${hotelId}` },
    {
      name: 'CardDetail driver',
      path: `/cards/${hotelId}`,
      enterState: openDialog('Show to driver'),
    },
    { name: 'Ticket', path: `/cards/${flightId}/ticket` },
    { name: 'CardEditor', path: `${tripPath}/edit-card/${flightId}` },
    { name: 'PinEditor', path: `/cards/${hotelId}/pin` },
    { name: 'AddBooking', path: '/add-booking' },
    { name: 'ExpenseEditor', path: `${tripPath}/edit-expense` },
    { name: 'ReceiptScanner', path: `${tripPath}/scan` },
    { name: 'ReceiptReview', path: `${tripPath}/scan/${scanId}` },
    { name: 'DocumentList', path: '/documents' },
    { name: 'DocumentDetail', path: `/documents/${passportId}` },
    { name: 'DocumentEditor', path: '/document-editor' },
    { name: 'FileDestination', path: '/add-file' },
    { name: 'Converter', path: `${tripPath}/converter` },
    { name: 'Phrasebook', path: `${tripPath}/phrasebook` },
    { name: 'WorldClock', path: `${tripPath}/world-clock` },
    { name: 'ShareTrip', path: `${tripPath}/share` },
    { name: 'ImportTrip', path: '/import' },
    {
      name: 'Search',
      path: '/search',
      enterState: page => fillField(page, 'Search all trips', 'kyoto'),
    },
    { name: 'Shortcut', path: '/shortcuts/next-trip' },
    { name: 'Paywall', path: '/pro/receiptScan' },
    { name: 'Settings', path: '/settings' },
    { name: 'Account', path: '/settings/account' },
    { name: 'Privacy', path: '/settings/privacy' },
    { name: 'Trash', path: '/settings/deleted' },
    { name: 'About', path: '/settings/about' },
  ];
}
