import { createInstance } from 'i18next';
import { account } from './en/account';
import { bookings } from './en/bookings';
import { budget } from './en/budget';
import { cards } from './en/cards';
import { common } from './en/common';
import { documents } from './en/documents';
import { emergency } from './en/emergency';
import { fields } from './en/fields';
import { flights } from './en/flights';
import { gallery } from './en/gallery';
import { maps } from './en/maps';
import { media } from './en/media';
import { packing } from './en/packing';
import { privacy } from './en/privacy';
import { pro } from './en/pro';
import { receipts } from './en/receipts';
import { search } from './en/search';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { timeline } from './en/timeline';
import { trash } from './en/trash';
import { trips } from './en/trips';
import { utilities } from './en/utilities';
import { weather } from './en/weather';
import { widgets } from './en/widgets';

const en = {
  account,
  bookings,
  budget,
  cards,
  common,
  documents,
  emergency,
  fields,
  flights,
  gallery,
  maps,
  media,
  packing,
  privacy,
  pro,
  receipts,
  search,
  settings,
  sharing,
  timeline,
  trash,
  trips,
  utilities,
  weather,
  widgets,
};

export type TranslationNamespace = keyof typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

// React renders interpolated values as text, so i18next must not escape them.
void i18n.init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
