import type { RootRouteParams } from '../routes/RootRouteParams';
import { defineRoute, type RouteTable } from './defineRoute';

export const ROOT_ROUTES: RouteTable<RootRouteParams> = {
  TripList: defineRoute(
    '',
    async () => (await import('../screens/trips/TripListScreen')).TripListScreen,
  ),
  TripEditor: defineRoute(
    'edit-trip/:tripId?',
    async () => (await import('../screens/trips/TripEditorScreen')).TripEditorScreen,
  ),
  TripDetail: defineRoute(
    'trips/:tripId',
    async () => (await import('./TripNavigator')).TripNavigator,
  ),
  StopEditor: defineRoute(
    'trips/:tripId/edit-stop/:stopId?',
    async () => (await import('../screens/stops/StopEditorScreen')).StopEditorScreen,
  ),
  Search: defineRoute(
    'search',
    async () => (await import('../screens/search/SearchScreen')).SearchScreen,
  ),

  CardDetail: defineRoute(
    'cards/:cardId',
    async () => (await import('../screens/cards/CardDetailScreen')).CardDetailScreen,
  ),
  Ticket: defineRoute(
    'cards/:cardId/ticket',
    async () => (await import('../screens/cards/TicketScreen')).TicketScreen,
  ),
  CardEditor: defineRoute(
    'trips/:tripId/edit-card/:cardId?',
    async () => (await import('../screens/cards/CardEditorScreen')).CardEditorScreen,
  ),

  ExpenseEditor: defineRoute(
    'trips/:tripId/edit-expense/:expenseId?',
    async () => (await import('../screens/budget/ExpenseEditorScreen')).ExpenseEditorScreen,
  ),

  ReceiptScanner: defineRoute(
    'trips/:tripId/scan',
    async () => (await import('../screens/receipts/ReceiptScannerScreen')).ReceiptScannerScreen,
  ),
  ReceiptReview: defineRoute(
    'trips/:tripId/scan/:scanId',
    async () => (await import('../screens/receipts/ReceiptReviewScreen')).ReceiptReviewScreen,
  ),

  DocumentList: defineRoute(
    'documents',
    async () => (await import('../screens/documents/DocumentListScreen')).DocumentListScreen,
  ),
  DocumentDetail: defineRoute(
    'documents/:documentId',
    async () => (await import('../screens/documents/DocumentDetailScreen')).DocumentDetailScreen,
  ),
  DocumentEditor: defineRoute(
    'document-editor',
    async () => (await import('../screens/documents/DocumentEditorScreen')).DocumentEditorScreen,
  ),
  FileDestination: defineRoute(
    'add-file',
    async () => (await import('../screens/media/FileDestinationScreen')).FileDestinationScreen,
  ),

  PinEditor: defineRoute(
    'cards/:cardId/pin',
    async () => (await import('../screens/maps/PinEditorScreen')).PinEditorScreen,
  ),

  Converter: defineRoute(
    'trips/:tripId/converter',
    async () => (await import('../screens/utilities/ConverterScreen')).ConverterScreen,
  ),
  Phrasebook: defineRoute(
    'trips/:tripId/phrasebook',
    async () => (await import('../screens/phrasebook/PhrasebookScreen')).PhrasebookScreen,
  ),
  WorldClock: defineRoute(
    'trips/:tripId/world-clock',
    async () => (await import('../screens/utilities/WorldClockScreen')).WorldClockScreen,
  ),

  ShareTrip: defineRoute(
    'trips/:tripId/share',
    async () => (await import('../screens/sharing/ShareTripScreen')).ShareTripScreen,
  ),
  ImportTrip: defineRoute(
    'import',
    async () => (await import('../screens/sharing/ImportTripScreen')).ImportTripScreen,
  ),
  AddBooking: defineRoute(
    'add-booking',
    async () => (await import('../screens/bookings/AddBookingScreen')).AddBookingScreen,
  ),

  Settings: defineRoute(
    'settings',
    async () => (await import('../screens/settings/SettingsScreen')).SettingsScreen,
  ),
  Privacy: defineRoute(
    'settings/privacy',
    async () => (await import('../screens/privacy/PrivacyScreen')).PrivacyScreen,
  ),
  Trash: defineRoute(
    'settings/deleted',
    async () => (await import('../screens/trash/TrashScreen')).TrashScreen,
  ),
  About: defineRoute(
    'settings/about',
    async () => (await import('../screens/settings/AboutScreen')).AboutScreen,
  ),

  Account: defineRoute(
    'settings/account',
    async () => (await import('../screens/account/AccountScreen')).AccountScreen,
  ),

  Paywall: defineRoute(
    'pro/:feature?',
    async () => (await import('../screens/pro/PaywallScreen')).PaywallScreen,
  ),

  Shortcut: defineRoute(
    'shortcuts/:shortcut',
    async () => (await import('../screens/widgets/ShortcutScreen')).ShortcutScreen,
  ),
};
