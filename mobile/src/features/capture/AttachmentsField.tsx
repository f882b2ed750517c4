import type { Attachment } from '@stopfolio/core/records/attachment';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { FieldFrame } from '../../components/FieldFrame';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useIsWide } from '../../hooks/useIsWide';
import { useCaptureFlow } from './useCaptureFlow';
import { AttachmentItems } from '../media/AttachmentItems';
import { ImportProgress } from '../media/ImportProgress';
import { TileButton } from '../media/TileButton';
import { useIncomingFiles } from '../media/useIncomingFiles';

export interface AttachmentsFieldProps {
  value: Attachment[];
  onChange: (attachments: Attachment[]) => void;
  /** A document's images are cropped to the page. */
  subject?: 'photo' | 'document';
}

interface Removal {
  attachment: Attachment;
  index: number;
}

export function AttachmentsField({
  value,
  onChange,
  subject = 'photo',
}: AttachmentsFieldProps): ReactNode {
  const { t } = useTranslation(['media', 'common', 'fields']);
  const [removal, setRemoval] = useState<Removal | null>(null);
  const isWide = useIsWide();
  // An import outlasts the render that started it. Null once the form has closed.
  const latestProps = useRef<AttachmentsFieldProps | null>(null);
  useEffect(() => {
    latestProps.current = { value, onChange };
    return () => {
      latestProps.current = null;
    };
  }, [value, onChange]);

  function addAttachments(attachments: Attachment[]): void {
    const field = latestProps.current;
    if (field) {
      field.value = [...field.value, ...attachments];
      field.onChange(field.value);
    } else {
      showSnackbar({ text: t('field.closedEarly') });
    }
  }

  function replaceAttachment({ mediaId }: Attachment, replacement: Attachment | null): void {
    onChange(value.flatMap(item => (item.mediaId === mediaId ? (replacement ?? []) : item)));
  }

  function removeAttachment(attachment: Attachment): void {
    setRemoval({ attachment, index: value.indexOf(attachment) });
    onChange(value.filter(item => item !== attachment));
  }

  function undoRemoval({ attachment, index }: Removal): void {
    setRemoval(null);
    onChange([...value.slice(0, index), attachment, ...value.slice(index)]);
  }

  const capture = useCaptureFlow({
    subject,
    allowsPdf: true,
    onPage: page => addAttachments([page]),
    onPageChange: replaceAttachment,
  });
  useIncomingFiles(capture.addFiles, addAttachments);
  const isDocument = subject === 'document';
  const dropHelp = isWide ? t('field.dropHelp') : undefined;

  return (
    <Panel>
      <FieldFrame
        label={t(isDocument ? 'fields:document.pages' : 'fields:card.attachments')}
        help={capture.openPdfPicker ? dropHelp : t('field.openHelp')}>
        <Column gap="sm">
          <AttachmentItems attachments={value} onRemove={removeAttachment} />
          {removal && !value.some(({ mediaId }) => mediaId === removal.attachment.mediaId) && (
            <Row justify="space-between" role="status">
              <AppText variant="help">{t('field.removed')}</AppText>
              <PillButton
                variant="text"
                label={t('common:undo')}
                onPress={() => undoRemoval(removal)}
              />
            </Row>
          )}
          {capture.isImporting && <ImportProgress />}
          <Row gap="sm" align="stretch">
            <TileButton
              icon={isDocument ? ScanLine : Camera}
              label={t(isDocument ? 'field.scan' : 'field.camera')}
              onPress={capture.openCamera}
            />
            <TileButton icon={Images} label={t('field.library')} onPress={capture.openLibrary} />
            {capture.openPdfPicker && (
              <TileButton icon={FileText} label={t('field.pdf')} onPress={capture.openPdfPicker} />
            )}
          </Row>
          {capture.overlay}
        </Column>
      </FieldFrame>
    </Panel>
  );
}
