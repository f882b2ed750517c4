export const PHRASE_IDS = {
  basics: [
    'hello',
    'goodbye',
    'please',
    'thank_you',
    'yes',
    'no',
    'excuse_me',
    'sorry',
    'speak_english',
    'not_understood',
    'speak_slowly',
    'toilet',
  ],
  transport: [
    'train_station',
    'bus_stop',
    'one_ticket',
    'departure_time',
    'to_airport',
    'to_address',
    'stop_here',
  ],
  lodging: ['reservation', 'room_available', 'checkout_time', 'wifi_password', 'leave_luggage'],
  food: [
    'table_for_two',
    'menu',
    'water',
    'bill',
    'no_meat',
    'peanut_allergy',
    'nut_allergy',
    'seafood_allergy',
    'no_gluten',
    'no_dairy',
  ],
  shopping: ['price', 'pay_by_card', 'too_expensive', 'receipt', 'atm'],
  emergencies: ['help', 'ambulance', 'police', 'doctor', 'hospital', 'pharmacy', 'lost_passport'],
} as const;

export type PhraseCategory = keyof typeof PHRASE_IDS;
export type PhraseId = (typeof PHRASE_IDS)[PhraseCategory][number];

export const PHRASE_CATEGORIES = Object.keys(PHRASE_IDS) as PhraseCategory[];
