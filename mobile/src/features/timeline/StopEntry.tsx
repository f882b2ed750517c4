import { findCountry } from '@stopfolio/core/foundation/regions/regions';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import type { Card, Stop } from '@stopfolio/core/records/recordTypes';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { FittedText } from '../../components/FittedText';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { TimelineEntry } from './TimelineEntry';

const FOLDED_IDEA_COUNT = 4;

export interface StopEntryProps {
  stop: Stop;
  ideas: Card[];
  onAddIdeas: () => void;
  onPlanIdea: (idea: Card) => void;
}

export function StopEntry({
  stop: { id, data },
  ideas,
  onAddIdeas,
  onPlanIdea,
}: StopEntryProps): ReactNode {
  const { t } = useTranslation('timeline', { keyPrefix: 'ideas' });
  const navigation = useAppNavigation();
  const { formatDateRange } = useFormatters();
  // The list reuses this component for other stops.
  const [expandedStopId, setExpandedStopId] = useState<string>();
  const listedIdeas = expandedStopId === id ? ideas : ideas.slice(0, FOLDED_IDEA_COUNT);
  return (
    <TimelineEntry marker="stop">
      <Column gap="sm">
        <Row align="flex-start">
          <Column fills gap="xxs">
            <FittedText variant="heading" role="heading" aria-level={2}>
              {data.name}
            </FittedText>
            <AppText variant="caption">
              {joinCaptionParts(
                findCountry(data.countryCode)?.name,
                formatDateRange(data.arrive, data.depart, 'short'),
              )}
            </AppText>
          </Column>
          <IconButton icon={Lightbulb} label={t('add', { name: data.name })} onPress={onAddIdeas} />
        </Row>
        {ideas.length > 0 && (
          <>
            <AppText variant="label">{t('label')}</AppText>
            <Panel isList>
              {listedIdeas.map(idea => (
                <ListRow
                  key={idea.id}
                  title={idea.data.title}
                  trailing={null}
                  onPress={() => navigation.navigate('CardDetail', { cardId: idea.id })}
                  action={
                    <IconButton
                      icon={CalendarPlus}
                      tone="neutral"
                      label={t('plan', { title: idea.data.title })}
                      onPress={() => onPlanIdea(idea)}
                    />
                  }
                />
              ))}
              {listedIdeas.length < ideas.length && (
                <ListRow
                  title={t('showAll', { count: ideas.length })}
                  onPress={() => setExpandedStopId(id)}
                />
              )}
            </Panel>
          </>
        )}
      </Column>
    </TimelineEntry>
  );
}
