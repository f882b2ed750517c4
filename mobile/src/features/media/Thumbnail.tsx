import type { Attachment } from '@stopfolio/core/records/attachment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { radius, sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { MediaImage } from './MediaImage';

export interface ThumbnailProps {
  image: Attachment;
  name: string;
  onPress: () => void;
}

/** A square as wide as its parent. */
export function Thumbnail({ image, name, onPress }: ThumbnailProps): ReactNode {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  return (
    <Touchable aria-label={t('attachment.open', { name })} onPress={onPress}>
      <MediaImage
        mediaId={image.thumbnailId ?? image.mediaId}
        style={[styles.image, { borderColor: colors.border }]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1, borderRadius: radius.thumbnail, borderWidth: sizes.hairline },
});
