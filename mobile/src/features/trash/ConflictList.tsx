import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { listFieldDifferences, type ConflictDetails } from '@stopfolio/core/trash/conflicts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { useAgeFormatter } from '../../hooks/useFormatters';
import { getFieldLabel } from '../../i18n/getFieldLabel';
import type { Tone } from '../../theme/palettes';
import { RecordRow } from '../records/RecordRow';
import { ComparisonSheet } from './ComparisonSheet';

export interface ConflictListProps {
  title: string;
  tone: Tone;
  conflicts: ConflictDetails[];
}

export function ConflictList({ title, tone, conflicts }: ConflictListProps): ReactNode {
  return (
    conflicts.length > 0 && (
      <Section title={title}>
        <Panel isList>
          {conflicts.map(details => (
            <ConflictRow key={details.loser.id} details={details} tone={tone} />
          ))}
        </Panel>
      </Section>
    )
  );
}

function ConflictRow({ details, tone }: { details: ConflictDetails; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  const formatAge = useAgeFormatter();
  const [isComparing, setIsComparing] = useState(false);
  const { type, data, updatedAt } = details.loser;
  const labels = listFieldDifferences(details).map(({ field }) => getFieldLabel(type, field, data));
  return (
    <>
      <RecordRow
        record={details.loser}
        tone={tone}
        caption={joinCaptionParts(t(`recordTypes.${type}`), formatAge(Date.parse(updatedAt)))}
        description={[...new Set(labels)].filter(Boolean).join(', ')}
        onPress={() => setIsComparing(true)}
      />
      {isComparing && <ComparisonSheet details={details} onClose={() => setIsComparing(false)} />}
    </>
  );
}
