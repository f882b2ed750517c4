import type { Attachment } from '@stopfolio/core/records/attachment';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { FieldFrame } from '../../components/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';
import { sizes } from '../../theme/tokens';
import { MediaImage } from './MediaImage';
import { useAttachmentImport } from './useAttachmentImport';
import { useIncomingFiles } from './useIncomingFiles';

export interface CoverPhotoFieldProps {
  mediaId: string | null;
  onChange: (image: Attachment | null) => void;
}

export function CoverPhotoField({ mediaId, onChange }: CoverPhotoFieldProps): ReactNode {
  const { t } = useTranslation(['media', 'fields']);
  const { imageCapturer } = useServices().adapters;
  const { importFiles, isImporting } = useAttachmentImport({ allowsPdf: false });
  const choosePhoto = useAction(async () =>
    importFiles(await imageCapturer.pickImages({ allowsMultiple: false }), onChange),
  );
  useIncomingFiles(files => importFiles(files.slice(0, 1), onChange));

  return (
    <Panel image={mediaId ? <MediaImage mediaId={mediaId} style={styles.cover} /> : undefined}>
      <FieldFrame
        label={t('fields:trip.coverPhotoId')}
        help={mediaId ? undefined : t('cover.help')}>
        <Row>
          <Column fills>
            <PillButton
              variant="tinted"
              icon={ImagePlus}
              label={t(mediaId ? 'cover.change' : 'cover.choose')}
              isBusy={isImporting}
              onPress={choosePhoto}
            />
          </Column>
          {mediaId ? (
            <IconButton
              icon={Trash}
              tone="neutral"
              label={t('cover.remove')}
              onPress={() => onChange(null)}
            />
          ) : null}
        </Row>
      </FieldFrame>
    </Panel>
  );
}

const styles = StyleSheet.create({ cover: { height: sizes.cover } });
