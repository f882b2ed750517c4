import type { DocumentKind } from '@stopfolio/core/records/documentDeclaration';
import BookUser from 'lucide-react-native/icons/book-user';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';
import TicketsPlane from 'lucide-react-native/icons/tickets-plane';
import type { IconGlyph } from '../../components/Icon';

export const DOCUMENT_ICONS: Record<DocumentKind, IconGlyph> = {
  passport: BookUser,
  boarding: TicketsPlane,
  receipt: ReceiptText,
  visa: Stamp,
  insurance: ShieldCheck,
  other: FileText,
};
