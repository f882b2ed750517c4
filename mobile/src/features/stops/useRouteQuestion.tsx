import type { Stop } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestion } from '../../components/Question';
import { AffectedRecordList } from '../records/AffectedRecordList';

interface RouteQuestion {
  /** The caller renders this. */
  questionSheet: ReactNode;
  /** Shows `stops` as they will be, when a new order changes dates or new dates change the order. */
  confirmRoute: (change: 'newDates' | 'newOrder', stops: Stop[]) => Promise<boolean>;
}

export function useRouteQuestion(): RouteQuestion {
  const { t } = useTranslation('trips');
  const { questionSheet, askQuestion } = useQuestion();
  return {
    questionSheet,
    confirmRoute: async (change, stops) =>
      (await askQuestion({
        title: t(`stops.${change}.title`),
        message: t(`stops.${change}.message`),
        details: <AffectedRecordList records={stops} />,
        choices: [{ value: 'confirm', label: t(`stops.${change}.confirm`) }],
      })) !== null,
  };
}
