import { editProposal } from '@stopfolio/core/extraction/bookings/proposeCards';
import { findCardIssues } from '@stopfolio/core/cards/saveCard';
import type { Stop, Trip } from '@stopfolio/core/records/recordTypes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../components/ChipField';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { CardFields } from '../cards/editor/CardFields';
import { UncertainFieldsNotice } from './UncertainFieldsNotice';
import type { SmartPasteValues } from './useSmartPasteForm';

export interface ProposalReviewProps {
  trip: Trip;
  stops: Stop[];
  values: SmartPasteValues;
  showsErrors: boolean;
  onChange: (patch: Partial<SmartPasteValues>) => void;
}

export function ProposalReview({
  trip,
  stops,
  values,
  showsErrors,
  onChange,
}: ProposalReviewProps): ReactNode {
  const { t } = useTranslation('bookings');
  const { describeIssue } = useErrorMessages('cards');
  const { proposals, selectedIndex, isRecognized } = values;
  const selected = proposals[selectedIndex];
  if (!selected) {
    return null;
  }
  const issues = showsErrors ? findCardIssues(selected.form, stops) : [];
  return (
    <>
      <Notice
        tone={isRecognized ? 'accent' : 'warning'}
        icon={isRecognized ? Sparkles : undefined}
        message={isRecognized ? t('found', { count: proposals.length }) : t('notFound')}
        action={{ label: t('editText'), onPress: () => onChange({ proposals: [] }) }}
      />
      {proposals.length > 1 && (
        <Panel>
          <ChipField
            label={t('proposals')}
            options={proposals.map(({ form }, index) => ({
              value: String(index),
              label: `${index + 1}. ${form.title}`,
            }))}
            value={String(selectedIndex)}
            onChange={index => onChange({ selectedIndex: Number(index) })}
          />
          <PillButton
            variant="text"
            label={t('leaveOut')}
            onPress={() =>
              onChange({
                proposals: proposals.filter((_, index) => index !== selectedIndex),
                selectedIndex: 0,
              })
            }
          />
        </Panel>
      )}
      <UncertainFieldsNotice proposal={selected} />
      <CardFields
        key={`${selectedIndex}/${proposals.length}`}
        range={trip.data}
        stops={stops}
        values={selected.form}
        getError={field => issues.filter(issue => issue.field === field).map(describeIssue)[0]}
        onChange={patch =>
          onChange({
            proposals: proposals.map((proposal, index) =>
              index === selectedIndex ? editProposal(proposal, patch) : proposal,
            ),
          })
        }
      />
    </>
  );
}
