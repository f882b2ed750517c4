import { buildFileName } from '@stopfolio/core/exchange/outgoingFiles';
import type { Attachment, OriginalFormat } from '@stopfolio/core/records/attachment';
import { useQuery } from '@tanstack/react-query';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreenModal } from '../../components/FullScreenModal';
import { IconButton } from '../../components/IconButton';
import { LinkedText } from '../../components/LinkedText';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAction } from '../../hooks/useAction';
import { createImportOptions } from '../../services/createImportOptions';
import { useServices } from '../../services/useServices';

const EXTENSIONS = { text: 'txt', mail: 'eml', calendar: 'ics', pass: 'pkpass' };

export interface OriginalViewerModalProps {
  attachment: Attachment;
  format: OriginalFormat;
  onClose: () => void;
}

/** Shows a mail, a pass or a calendar file as plain text, so nothing in it loads or runs. */
export function OriginalViewerModal({
  attachment: { mediaId, name, mimeType },
  format,
  onClose,
}: OriginalViewerModalProps): ReactNode {
  const { t } = useTranslation('media', { keyPrefix: 'original' });
  const { adapters } = useServices();
  const { data, isPending } = useQuery({
    queryKey: ['originalText', mediaId],
    gcTime: 0,
    retry: false,
    async queryFn() {
      const bytes = await adapters.mediaFiles.readFile(mediaId);
      const { readOriginalText } =
        await import('@stopfolio/core/extraction/imports/readOriginalText');
      return (
        bytes && {
          bytes,
          text: await readOriginalText(bytes, format, createImportOptions(adapters)),
        }
      );
    },
  });
  const shareFile = useAction((bytes: Uint8Array) =>
    adapters.fileSharer.shareFile({
      name: buildFileName(name.replace(/\.\w+$/, ''), EXTENSIONS[format]),
      mimeType,
      writeContent: appendBytes => appendBytes(bytes),
    }),
  );
  return (
    <FullScreenModal label={t('title')} onClose={onClose}>
      <Screen
        title={t('title')}
        subtitle={name}
        actions={
          data && (
            <IconButton icon={ShareIcon} label={t('share')} onPress={() => shareFile(data.bytes)} />
          )
        }
        onClose={onClose}>
        <ScrollContent tabIndex={0}>
          {isPending && <LoadingState />}
          {data && (
            <Panel>
              <LinkedText text={data.text} />
            </Panel>
          )}
          {!isPending && !data && (
            <Notice tone="warning" message={t(data === null ? 'missing' : 'damaged')} />
          )}
        </ScrollContent>
      </Screen>
    </FullScreenModal>
  );
}
