import type { ContentSummary } from '@stopfolio/core/exchange/trip-file/fileRecords';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Images from 'lucide-react-native/icons/images';
import Luggage from 'lucide-react-native/icons/luggage';
import Route from 'lucide-react-native/icons/route';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import type { IconGlyph } from '../../components/Icon';
import { useFormatters } from '../../hooks/useFormatters';

const PART_ICONS = {
  itinerary: Route,
  files: Images,
  packing: Luggage,
  budget: Wallet,
  documents: FileText,
  emergency: HeartPulse,
};

type PartName = keyof typeof PART_ICONS;
type CountedType = 'stop' | 'card' | 'document' | 'expense' | 'traveler' | 'packingItem';

export interface ContentPart {
  icon: IconGlyph;
  title: string;
  caption: string;
}

/** Row props for each part of a trip file; undefined for a part that is empty. */
export function useContentParts({
  recordCounts,
  attachmentCount,
  attachmentByteCount,
}: ContentSummary): Record<PartName, ContentPart | undefined> {
  const { t } = useTranslation('sharing');
  const { formatByteCount } = useFormatters();
  const formatCount = (type: CountedType): string =>
    t(`counts.${type}`, { count: recordCounts[type] ?? 0 });
  const formatCounts = (...types: CountedType[]): string =>
    joinCaptionParts(...types.filter(type => recordCounts[type]).map(formatCount));
  const createPart = (
    name: PartName,
    caption: string,
    isPresent = caption !== '',
  ): ContentPart | undefined =>
    isPresent ? { icon: PART_ICONS[name], title: t(`parts.${name}`), caption } : undefined;
  return {
    itinerary: createPart('itinerary', joinCaptionParts(formatCount('stop'), formatCount('card'))),
    files: createPart(
      'files',
      joinCaptionParts(
        t('counts.file', { count: attachmentCount }),
        formatByteCount(attachmentByteCount),
      ),
      attachmentCount > 0,
    ),
    packing: createPart('packing', formatCounts('packingItem')),
    budget: createPart('budget', formatCounts('expense', 'traveler')),
    documents: createPart('documents', formatCounts('document')),
    emergency: createPart('emergency', '', Boolean(recordCounts.emergencyInfo)),
  };
}
