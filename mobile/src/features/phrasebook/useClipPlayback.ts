import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useServices } from '../../services/useServices';

export interface ClipPlayback {
  isPlaying: boolean;
  playClip: () => void;
}

export function useClipPlayback(fileName: string): ClipPlayback {
  const { t } = useTranslation('utilities');
  const { audioPlayer } = useServices().adapters;
  // A count, because a replay starts before the playback that it stops has settled.
  const [playbackCount, setPlaybackCount] = useState(0);

  async function playClip(): Promise<void> {
    setPlaybackCount(count => count + 1);
    try {
      await audioPlayer.playClip(fileName);
    } catch {
      showSnackbar({ text: t('phrasebook.playbackFailed') });
    }
    setPlaybackCount(count => count - 1);
  }

  return { isPlaying: playbackCount > 0, playClip };
}
