import type { BarcodeImage } from '@stopfolio/core/tickets/renderBarcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { MeasuredView } from '../../../components/MeasuredView';
import { sizes } from '../../../theme/tokens';

/** Fills the free space with a whole number of pixels for each module, which keeps edges sharp. */
export function BarcodeView({ image }: { image: BarcodeImage }): ReactNode {
  const { t } = useTranslation('cards');
  return (
    <MeasuredView>
      {size => {
        const maxScale = Math.min(
          Math.min(size.width, sizes.contentWidth) / image.width,
          Math.min(size.height, sizes.maxBarcodeHeight) / image.height,
        );
        const scale = Math.floor(maxScale * PixelRatio.get()) / PixelRatio.get() || maxScale;
        const [width, height] = [image.width * scale, image.height * scale];
        const position = {
          left: PixelRatio.roundToNearestPixel((size.width - width) / 2),
          top: PixelRatio.roundToNearestPixel((size.height - height) / 2),
        };
        return (
          <View
            accessible
            role="img"
            aria-label={t('ticket.barcode')}
            style={[styles.barcode, position]}>
            <SvgXml xml={image.svg} width={width} height={height} />
          </View>
        );
      }}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  barcode: { position: 'absolute' },
});
