import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Images from 'lucide-react-native/icons/images';
import { useState, useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { CameraState } from '../../adapters/ImageCapturer';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { CameraFallback, type CameraFallbackProps } from './CameraFallback';
import { captureColors, captureSizes } from './captureTokens';
import type { CaptureSubject } from './CaptureSubject';

export interface CameraStepProps extends Omit<CameraFallbackProps, 'status'> {
  subject: CaptureSubject;
  /** The pages stored since the flow began. */
  pageCount: number;
  onPhoto: (photo: IncomingFile, staysOpen: boolean) => Promise<void>;
  onClose: () => void;
}

export function CameraStep({
  subject,
  pageCount,
  onPhoto,
  onClose,
  ...fallbackProps
}: CameraStepProps): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const { colors } = useTheme();
  const { CameraView } = useServices().adapters.imageCapturer;
  const [state, setState] = useState<CameraState>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [takesSeveral, setTakesSeveral] = useState(false);
  const [isCapturing, startCapturing] = useTransition();
  const camera = state?.status === 'ready' ? state : undefined;
  const failureStatus = state?.status === 'ready' ? undefined : state?.status;
  const takePhoto = useAction(
    async () => camera && onPhoto(await camera.takePhoto(), takesSeveral),
  );
  const showsCount = pageCount > 0 || takesSeveral;

  const controls = (
    <>
      {subject !== 'photo' && (
        <AppText variant="help" align="center">
          {t('camera.hint')}
        </AppText>
      )}
      <Row>
        <Column fills align="center">
          <IconButton icon={Images} label={t('camera.library')} onPress={fallbackProps.onLibrary} />
        </Column>
        <Touchable
          aria-label={t('camera.takePhoto')}
          disabled={!camera || isCapturing}
          style={[styles.shutter, { borderColor: colors.accentFill }]}
          onPress={() => startCapturing(takePhoto)}>
          <View style={[styles.shutterDisc, { backgroundColor: colors.accentFill }]}>
            {isCapturing && <ActivityIndicator aria-hidden color={colors.textOnAccent} />}
          </View>
        </Touchable>
        <Column fills align="center">
          {showsCount ? (
            <PillButton variant="outlined" label={t('common:done')} onPress={onClose} />
          ) : (
            subject === 'receipt' && (
              <IconButton
                icon={CopyPlus}
                label={t('camera.several')}
                onPress={() => setTakesSeveral(true)}
              />
            )
          )}
        </Column>
      </Row>
    </>
  );

  return (
    <Screen
      title={t(`camera.titles.${subject}`)}
      subtitle={showsCount ? t('camera.addedCount', { count: pageCount }) : undefined}
      onClose={onClose}
      footer={!failureStatus && controls}>
      {failureStatus && <CameraFallback status={failureStatus} {...fallbackProps} />}
      {/* Stays mounted, so that it starts when the user returns from granting the permission. */}
      <View style={failureStatus ? styles.collapsed : styles.viewfinder}>
        <CameraView isTorchOn={isTorchOn} onStateChange={setState} />
        {!state && (
          <ActivityIndicator
            aria-hidden
            color={captureColors.outline}
            style={StyleSheet.absoluteFill}
          />
        )}
        {camera?.hasTorch && (
          <IconButton
            icon={Flashlight}
            tone={isTorchOn ? 'filled' : 'raised'}
            label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
            style={styles.torch}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    marginHorizontal: spacing.screen,
    borderRadius: radius.panel,
    overflow: 'hidden',
    backgroundColor: captureColors.viewfinder,
  },
  collapsed: { height: 0, overflow: 'hidden' },
  torch: { position: 'absolute', top: spacing.md, right: spacing.md },
  shutter: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    padding: spacing.xs,
    borderWidth: captureSizes.handleBorder,
    borderRadius: radius.pill,
  },
  shutterDisc: { flex: 1, justifyContent: 'center', borderRadius: radius.pill },
});
