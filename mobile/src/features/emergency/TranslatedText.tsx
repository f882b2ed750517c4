import type {
  MedicalHeading,
  MedicalTranslation,
} from '@stopfolio/core/emergency/loadMedicalTranslation';
import { createContext, useContext, type ReactNode } from 'react';
import type { AppTextProps } from '../../components/AppText';
import { PhraseText } from '../phrasebook/PhraseText';

/** Undefined while the card is in English only. */
export const MedicalTranslationContext = createContext<MedicalTranslation | undefined>(undefined);

export interface TranslatedTextProps extends Omit<AppTextProps, 'children'> {
  getText: (translation: MedicalTranslation) => string;
}

/** Text in the card's second language. Without one, nothing is rendered. */
export function TranslatedText({ getText, ...textProps }: TranslatedTextProps): ReactNode {
  const translation = useContext(MedicalTranslationContext);
  return (
    translation && (
      <PhraseText language={translation.language} color="accentText" {...textProps}>
        {getText(translation)}
      </PhraseText>
    )
  );
}

export function TranslatedHeading({ name }: { name: MedicalHeading }): ReactNode {
  return <TranslatedText variant="label" getText={({ texts }) => texts[name]} />;
}
