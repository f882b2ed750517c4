import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import type { TravelDocument } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { DOCUMENT_ICONS } from './documentIcons';
import { ExpiryBadge } from './ExpiryBadge';
import { ConflictBadge } from '../trash/ConflictBadge';

export interface DocumentRowProps {
  document: TravelDocument;
  today: string;
}

/** Shows neither the number nor a page, since the list is opened in public. */
export function DocumentRow({ document, today }: DocumentRowProps): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const { kind, title, pages } = document.data;
  const captionParts = [
    t(`kinds.${kind}`),
    document.data.holder,
    pages.length > 0 && t('list.fileCount', { count: pages.length }),
  ];
  return (
    <Panel isList>
      <ListRow
        icon={DOCUMENT_ICONS[kind]}
        title={title}
        caption={joinCaptionParts(...captionParts.filter(part => part !== title))}
        onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}>
        <ExpiryBadge document={document} today={today} />
        <ConflictBadge recordId={document.id} />
      </ListRow>
    </Panel>
  );
}
