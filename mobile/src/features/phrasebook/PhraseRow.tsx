import type { Phrase } from '@stopfolio/core/phrasebook/loadPhrases';
import type { PhrasebookLanguage } from '@stopfolio/core/phrasebook/phrasebookLanguages';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { PillButton } from '../../components/PillButton';
import { spacing } from '../../theme/tokens';
import { PhraseText } from './PhraseText';
import { useClipPlayback } from './useClipPlayback';

export interface PhraseRowProps {
  language: PhrasebookLanguage;
  phrase: Phrase;
}

export function PhraseRow({ language, phrase }: PhraseRowProps): ReactNode {
  const { t } = useTranslation('utilities');
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { isPlaying, playClip } = useClipPlayback(phrase.clipFileName);
  const { meaning, text, pronunciation } = phrase;
  return (
    <>
      <ListRow
        icon={Volume2}
        tone={isPlaying ? 'filled' : 'accent'}
        title={meaning}
        onPress={playClip}
        trailing={null}
        action={
          <IconButton
            icon={Maximize2}
            tone="plain"
            label={t('phrasebook.showLarge', { meaning })}
            onPress={() => setIsEnlarged(true)}
          />
        }>
        {language !== 'en' && (
          <PhraseText language={language} variant="input" color="accentText">
            {text}
          </PhraseText>
        )}
        <AppText variant="caption">{pronunciation}</AppText>
      </ListRow>
      {isEnlarged && (
        <ModalSheet
          title={meaning}
          onClose={() => setIsEnlarged(false)}
          footer={<PillButton icon={Volume2} label={t('phrasebook.play')} onPress={playClip} />}>
          <Column style={styles.enlarged}>
            <PhraseText language={language} variant="display" align="center" selectable>
              {text}
            </PhraseText>
            <AppText variant="caption" align="center">
              {pronunciation}
            </AppText>
          </Column>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ enlarged: { paddingVertical: spacing.xxl } });
