import { PHRASEBOOK_LANGUAGES, type PhrasebookLanguage } from '../phrasebook/phrasebookLanguages';
import type { FieldName } from '../records/fields/fieldTables';
import type { MedicalTerm } from './medicalTerms';

export type MedicalLanguage = Exclude<PhrasebookLanguage, 'en'>;

export type MedicalHeading = FieldName<'emergencyInfo'> | 'medical' | 'insurance';

type TextKey =
  | MedicalHeading
  | MedicalTerm
  | 'rhesusPositive'
  | 'rhesusNegative'
  | 'untranslated'
  | 'disclaimer';

/** The texts are model-written. */
export interface MedicalTranslation {
  language: MedicalLanguage;
  texts: Record<TextKey, string>;
}

export const MEDICAL_LANGUAGES = PHRASEBOOK_LANGUAGES.filter(language => language !== 'en');

export async function loadMedicalTranslation(
  language: MedicalLanguage,
): Promise<MedicalTranslation> {
  const { default: translations } = await import('./medicalTranslations.json');
  return { language, texts: translations[language] };
}

/** Empty for text that is no ABO group with its rhesus sign. */
export function translateBloodType(bloodType: string, { texts }: MedicalTranslation): string {
  const [, group, sign] = /^(AB|A|B|O)([+−-])$/.exec(bloodType) ?? [];
  return group
    ? texts[sign === '+' ? 'rhesusPositive' : 'rhesusNegative'].replace('{group}', group)
    : '';
}
