import { createStoreFixture } from '../../../dev/testing/storeFixtures';
import { emergencyInfoDeclaration } from '../records/emergencyInfoDeclaration';
import { listMedicalItems } from './listMedicalItems';
import {
  loadMedicalTranslation,
  MEDICAL_LANGUAGES,
  translateBloodType,
} from './loadMedicalTranslation';
import { BLOOD_TYPES, saveEmergencyInfo } from './saveEmergencyInfo';

const listTerms = (text, field = 'allergies') =>
  listMedicalItems(text, field).flatMap(({ terms }) => terms);

test.each([
  ['Sesame, penicillin', ['sesame', 'penicillin']],
  ['PEANUT; tree nuts\r\n• Shell fish\n2. Eggs', ['peanuts', 'nuts', 'shellfish', 'eggs']],
  ['I’m allergic to sulfa drugs and bee stings.', ['sulfonamides', 'beeStings']],
  ["Cow's milk / soya", ['milk', 'soy']],
  ['Peanuts (severe, anaphylaxis)', ['peanuts', 'severe', 'anaphylaxis']],
  ['Food: buckwheat\nDrugs: NSAIDs', ['buckwheat', 'nsaids']],
  ['Penicillin: rash\nLatex', ['penicillin', 'latex']],
  ['Peanuts. Almonds are fine.', ['peanuts']],
  ['Wasps, EpiPen', ['waspStings']],
])('recognizes the allergies in %j', (text, expectedTerms) => {
  expect(listTerms(text)).toEqual(expectedTerms);
});

test.each([
  'No penicillin allergy',
  'Not allergic to mango, aspirin or eggs',
  'Ibuprofen, paracetamol and codeine are OK',
  'Safe:\nibuprofen\nparacetamol',
  'My son: mango, peanuts',
  'Penicillin?',
  'Eggplant, nutmeg, coconut, jellyfish',
  'Soy milk, almond milk, crab apple, pine nuts',
  '',
])('recognizes no allergy in %j', text => {
  expect(listTerms(text)).toEqual([]);
});

test('keeps an item that it does not know', () => {
  expect(listMedicalItems('Durian, latex', 'allergies')).toEqual([
    { text: 'Durian', terms: [] },
    { text: 'latex', terms: ['latex'] },
  ]);
});

test('recognizes a medication beside its dose, unless it was stopped', () => {
  expect(
    listMedicalItems('Warfarin 2,5 mg daily, Epi-Pen x2\nStopped aspirin, insulin', 'medications'),
  ).toEqual([
    { text: 'Warfarin 2,5 mg daily', terms: ['warfarin'] },
    { text: 'Epi-Pen x2', terms: ['adrenalinePen'] },
    { text: 'Stopped aspirin, insulin', terms: [] },
  ]);
});

test.each(MEDICAL_LANGUAGES)(
  '%s has a distinct text for each term and blood type',
  async language => {
    const translation = await loadMedicalTranslation(language);
    const texts = [
      ...Object.values(translation.texts),
      ...BLOOD_TYPES.map(bloodType => translateBloodType(bloodType, translation)),
    ];
    expect(texts).not.toContain('');
    expect(texts).toEqual([...new Set(texts)]);
  },
);

test('spells out the rhesus sign', async () => {
  expect(translateBloodType('AB−', await loadMedicalTranslation('ja'))).toBe('AB型 Rh陰性');
});

test('refuses a birth date in the future', async () => {
  const { store } = await createStoreFixture();
  const form = emergencyInfoDeclaration.schema.parse({ birthDate: '2099-01-01' });
  await expect(saveEmergencyInfo(store, form, null)).rejects.toMatchObject({
    issues: [{ field: 'birthDate', code: 'birthDateInFuture' }],
  });
});
