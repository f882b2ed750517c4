import type { ProFeature } from '@stopfolio/core/pro/proAccess';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plane from 'lucide-react-native/icons/plane';
import Route from 'lucide-react-native/icons/route';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { IconGlyph } from '../../components/Icon';

export const FEATURE_ICONS: Record<ProFeature, IconGlyph> = {
  receiptScan: ScanLine,
  smartPaste: ClipboardPaste,
  flightStatus: Plane,
  routeMap: Route,
  widgets: LayoutGrid,
  pdfExport: FileText,
};
