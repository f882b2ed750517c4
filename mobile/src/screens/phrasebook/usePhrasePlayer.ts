import type { Phrase } from '@stopfolio/core/phrasebook/loadPhrases';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../../components/UndoSnackbar';
import { useServices } from '../../services/useServices';

export interface PhrasePlayer {
  playingPhrase: Phrase | undefined;
  playPhrase: (phrase: Phrase) => void;
}

export function usePhrasePlayer(): PhrasePlayer {
  const { t } = useTranslation('utilities');
  const { audioPlayer } = useServices().adapters;
  const [playback, setPlayback] = useState<{ phrase: Phrase } | null>(null);
  useEffect(() => () => audioPlayer.stopClip(), [audioPlayer]);

  async function playPhrase(phrase: Phrase): Promise<void> {
    // A new object, so that the end of one playback is told from a replay of the same phrase.
    const startedPlayback = { phrase };
    setPlayback(startedPlayback);
    try {
      await audioPlayer.playClip(phrase.clipFileName);
    } catch {
      showSnackbar({ text: t('phrasebook.playbackFailed') });
    }
    setPlayback(current => (current === startedPlayback ? null : current));
  }

  return { playingPhrase: playback?.phrase, playPhrase };
}
