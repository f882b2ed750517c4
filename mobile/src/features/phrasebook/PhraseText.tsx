import type { PhrasebookLanguage } from '@stopfolio/core/phrasebook/phrasebookLanguages';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';

export interface PhraseTextProps extends AppTextProps {
  language: PhrasebookLanguage;
}

/** Tagged with its language, which selects the screen reader's voice and the forms of Han glyphs. */
export function PhraseText({ language, ...textProps }: PhraseTextProps): ReactNode {
  const languageProps =
    Platform.OS === 'web' ? { lang: language } : { accessibilityLanguage: language };
  return <AppText {...languageProps} {...textProps} />;
}
