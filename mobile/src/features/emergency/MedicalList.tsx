import { listMedicalItems } from '@stopfolio/core/emergency/listMedicalItems';
import type { MedicalField } from '@stopfolio/core/emergency/medicalTerms';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { useContext, useMemo, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { LanguagePair } from './EmergencyField';
import { MedicalTranslationContext, TranslatedText } from './TranslatedText';

export interface MedicalListProps {
  field: MedicalField;
  text: string;
}

/** With a second language, each item has its translation or says that it has none. */
export function MedicalList({ field, text }: MedicalListProps): ReactNode {
  const isTranslated = useContext(MedicalTranslationContext) !== undefined;
  const items = useMemo(
    () => (isTranslated ? listMedicalItems(text, field) : [{ text, terms: [] }]),
    [isTranslated, text, field],
  );
  return items.map((item, index) => (
    <LanguagePair key={index}>
      <AppText variant="section" selectable>
        {item.text}
      </AppText>
      {item.terms.length > 0 ? (
        <TranslatedText
          variant="section"
          getText={({ texts }) => joinCaptionParts(...item.terms.map(term => texts[term]))}
        />
      ) : (
        <TranslatedText
          variant="help"
          color="warningText"
          getText={({ texts }) => texts.untranslated}
        />
      )}
    </LanguagePair>
  ));
}
