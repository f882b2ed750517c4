import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../theme/useTheme';
import { useMediaUri } from './useMediaUri';

export interface MediaImageProps {
  mediaId: string;
  /** Android otherwise decodes the image at the size of its unzoomed frame. */
  isZoomable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Covers its frame with a stored image, or marks the file as absent. */
export function MediaImage({ mediaId, isZoomable, style }: MediaImageProps): ReactNode {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const uri = useMediaUri(mediaId);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, { backgroundColor: colors.panelInset }, style]}>
      {uri === null || uri === failedUri ? (
        <View accessible role="img" aria-label={t('viewer.missingTitle')}>
          <Icon glyph={ImageOff} color="textSecondary" size="icon" />
        </View>
      ) : (
        uri && (
          <Image
            key={uri}
            source={{ uri }}
            resizeMethod={isZoomable ? 'none' : 'auto'}
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
            onError={() => setFailedUri(uri)}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
