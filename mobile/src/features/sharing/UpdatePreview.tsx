import type { RecordUpdate } from '@stopfolio/core/exchange/trip-file/planUpdate';
import { isJsonEqual } from '@stopfolio/core/foundation/isJsonEqual';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Section } from '../../components/Section';
import { FieldChanges } from '../records/FieldChanges';
import { RecordRow } from '../records/RecordRow';

const PAGE_LENGTH = 20;

/** What "Update my copy" would do. */
export function UpdatePreview({ updates }: { updates: RecordUpdate[] }): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'update' });
  const visibleUpdates = updates.filter(
    update => update.kind !== 'changed' || !isJsonEqual(update.previous.data, update.record.data),
  );
  return (
    <>
      <Notice message={t(visibleUpdates.length > 0 ? 'note' : 'nothingNew')} />
      {(['changed', 'added', 'deleted'] as const).map(kind => (
        <UpdateSection
          key={kind}
          title={t(`kinds.${kind}`)}
          updates={visibleUpdates.filter(update => update.kind === kind)}
        />
      ))}
    </>
  );
}

function UpdateSection({ title, updates }: { title: string; updates: RecordUpdate[] }): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'update' });
  const [rowCount, setRowCount] = useState(PAGE_LENGTH);
  if (updates.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Panel isList>
        {updates.slice(0, rowCount).map(update => (
          <RecordRow key={update.record.id} record={update.record}>
            {update.kind === 'changed' && (
              <FieldChanges
                type={update.record.type}
                before={update.previous.data}
                after={update.record.data}
              />
            )}
          </RecordRow>
        ))}
      </Panel>
      {updates.length > rowCount && (
        <PillButton
          variant="outlined"
          label={t('showMore', { count: updates.length - rowCount })}
          onPress={() => setRowCount(rowCount * 3)}
        />
      )}
    </Section>
  );
}
