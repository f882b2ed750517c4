import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { Attachment } from '@stopfolio/core/records/attachment';
import {
  createSelection,
  getImageCorners,
  isWholeImage,
  rotateSelection,
  type CropSelection,
} from '@stopfolio/core/media/cropSelection';
import { storeImage } from '@stopfolio/core/media/importAttachment';
import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FieldRow } from '../../components/FieldRow';
import { LoadingState } from '../../components/LoadingState';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';
import { sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { MeasuredView } from '../../components/MeasuredView';
import { TileButton } from '../media/TileButton';
import { describeFileError } from '../media/fileErrorMessages';
import { CropEditor } from './CropEditor';
import { useCropSource } from './useCropSource';

type CropHandler = (page: Attachment) => unknown;

export interface CropStepProps {
  file: IncomingFile;
  subtitle?: string;
  onCrop: CropHandler;
  /** A second way to go on with the cropped page. */
  alternative?: { label: string; onCrop: CropHandler };
  /** Leaves the picture out. */
  rejection?: { kind: 'retake' | 'skip'; onPress: () => void };
  onClose: () => void;
}

export function CropStep({
  file,
  subtitle,
  onCrop,
  alternative,
  rejection,
  onClose,
}: CropStepProps): ReactNode {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const { mediaFiles } = useServices().adapters;
  const source = useCropSource(file, error => {
    showSnackbar({ text: describeFileError(file, error) });
    onClose();
  });
  const detectedCorners = source?.detectedCorners ?? null;
  const [editedSelection, setSelection] = useState<CropSelection>();
  const selection = editedSelection ?? createSelection(detectedCorners);
  const [isSaving, startSaving] = useTransition();
  const savePage = useAction(
    async (handleCrop: CropHandler) =>
      source &&
      handleCrop(await storeImage(mediaFiles, source.image, file.name, getImageCorners(selection))),
  );
  const isUncropped = isWholeImage(selection);
  const offersAutoCrop = isUncropped && detectedCorners !== null;
  const tileProps = { disabled: isSaving, style: { backgroundColor: colors.panel } };

  const controls = (
    <>
      <AppText variant="help" align="center" role="status">
        {t(isUncropped ? 'crop.notFound' : detectedCorners ? 'crop.found' : 'crop.adjust')}
      </AppText>
      <Row gap="sm" align="stretch">
        {rejection && (
          <TileButton
            {...tileProps}
            icon={rejection.kind === 'retake' ? Camera : SkipForward}
            label={t(`crop.${rejection.kind}`)}
            onPress={rejection.onPress}
          />
        )}
        <TileButton
          {...tileProps}
          icon={RotateCw}
          label={t('crop.rotate')}
          onPress={() => setSelection(rotateSelection(selection))}
        />
        {(offersAutoCrop || !isUncropped) && (
          <TileButton
            {...tileProps}
            icon={offersAutoCrop ? Crop : Maximize}
            label={t(offersAutoCrop ? 'crop.autoCrop' : 'crop.wholeImage')}
            onPress={() =>
              setSelection(
                createSelection(
                  offersAutoCrop ? detectedCorners : null,
                  selection.quarterTurnCount,
                ),
              )
            }
          />
        )}
      </Row>
      <FieldRow>
        {alternative && (
          <PillButton
            variant="outlined"
            label={alternative.label}
            style={{ minHeight: sizes.control }}
            disabled={isSaving}
            onPress={() => startSaving(() => savePage(alternative.onCrop))}
          />
        )}
        <PillButton
          label={t('crop.confirm')}
          isBusy={isSaving}
          onPress={() => startSaving(() => savePage(onCrop))}
        />
      </FieldRow>
    </>
  );

  return (
    <Screen
      title={t('crop.title')}
      subtitle={subtitle}
      onClose={onClose}
      footer={source && controls}>
      {source ? (
        <MeasuredView>
          {size => (
            <CropEditor
              source={source}
              selection={selection}
              areaSize={size}
              onChange={setSelection}
            />
          )}
        </MeasuredView>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
