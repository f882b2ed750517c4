import { findCoordinates } from '@stopfolio/core/foundation/coordinates';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { listRoutePoints } from '@stopfolio/core/maps/routePoints';
import { STREET_ZOOM } from '@stopfolio/core/maps/viewport';
import { isDateWithin } from '@stopfolio/core/foundation/time/calendarDates';
import type { Stop } from '@stopfolio/core/records/recordTypes';
import type { TimelineDay } from '@stopfolio/core/timeline/buildTimeline';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { ScrollContent } from '../../components/ScrollContent';
import { useFormatters } from '../../hooks/useFormatters';
import { FittedRouteMap } from '../maps/FittedRouteMap';
import { MapFrame } from '../maps/MapFrame';

/** The day's located cards in their order or, when it has none, its stops. */
export function DayMap({ day, stops }: { day: TimelineDay; stops: Stop[] }): ReactNode {
  const { t } = useTranslation('timeline', { keyPrefix: 'map' });
  const { formatDate } = useFormatters();
  const route = useMemo(() => {
    const cardPoints = [...day.ongoingStays, ...day.events.map(({ card }) => card)]
      .flatMap(({ data }) => {
        const coordinates = !data.cancelled && findCoordinates(data);
        return coordinates ? [{ ...coordinates, name: data.title }] : [];
      })
      .map((point, index) => ({ ...point, stopNumber: index + 1 }));
    return cardPoints.length > 0
      ? cardPoints
      : listRoutePoints(
          stops.filter(({ data }) => isDateWithin(day.date, data.arrive, data.depart)),
        );
  }, [day, stops]);
  const title = t('title', { date: formatDate(day.date, 'weekday') });
  const legend = joinCaptionParts(...route.map(({ stopNumber, name }) => `${stopNumber}. ${name}`));
  return (
    <ScrollContent tabIndex={0}>
      <Panel>
        <AppText variant="section">{title}</AppText>
        {route.length > 0 && (
          <MapFrame aspectRatio={1} imageLabel={title}>
            {size => <FittedRouteMap route={route} size={size} maxZoom={STREET_ZOOM} />}
          </MapFrame>
        )}
        <AppText variant="help">{legend || t('empty')}</AppText>
      </Panel>
    </ScrollContent>
  );
}
