import type { ReactNode } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';
import type { PdfViewerProps } from '../../src/adapters/PdfViewer';
import { useTheme } from '../../src/theme/useTheme';

export function PhonePdfViewer({ uri, onPageChange, onError }: PdfViewerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PdfRendererView
      source={uri}
      style={{ backgroundColor: colors.background }}
      onPageChange={onPageChange}
      onError={onError}
    />
  );
}
