import type { Airport } from '@stopfolio/core/airports/AirportDirectory';
import { loadAirportDirectory } from '@stopfolio/core/airports/loadAirportDirectory';
import { LOCATION_FIELDS } from '@stopfolio/core/cards/cardFields';
import type { CardEndpoint } from '@stopfolio/core/cards/cardTimes';
import { findCountry } from '@stopfolio/core/foundation/regions/regions';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import type { CardFormProps } from './CardFormProps';

const MAX_SUGGESTION_COUNT = 5;

export interface LocationFieldProps extends CardFormProps {
  endpoint: CardEndpoint;
}

/** Free text. On a flight, text that names one airport fills in its code and time zone. */
export function LocationField({
  endpoint,
  values,
  onChange,
  getError,
}: LocationFieldProps): ReactNode {
  const { t } = useTranslation(['cards', 'fields']);
  const [isEdited, setIsEdited] = useState(false);
  const isFlight = values.type === 'flight';
  const { data: directory, isLoading } = useQuery({
    queryKey: ['airportDirectory'],
    queryFn: loadAirportDirectory,
    staleTime: Infinity,
    enabled: isFlight,
  });
  const field = LOCATION_FIELDS[endpoint];
  const code = values[`${field}Code`];
  const airport = directory?.findByCode(code);
  const suggestions =
    isFlight && isEdited && !code
      ? directory?.searchAirports(values[field], MAX_SUGGESTION_COUNT)
      : [];

  function setLocation(text: string, match: Airport | undefined): void {
    setIsEdited(true);
    onChange({
      [field]: text,
      [`${field}Code`]: match?.code ?? '',
      ...((match || code) && { [`${endpoint}TimeZone`]: match?.timeZone ?? null }),
    });
  }

  return (
    <View>
      <TextField
        label={t(`fields:card.${field}`)}
        placeholder={isFlight ? t('editor.airportPlaceholder') : undefined}
        help={joinCaptionParts(code, airport?.name)}
        autoCorrect={false}
        autoCapitalize="words"
        readOnly={isLoading}
        value={values[field]}
        error={getError(field)}
        onChange={text => setLocation(text, isFlight ? directory?.findByText(text) : undefined)}
        onBlur={() => isEdited && airport && onChange({ [field]: airport.city })}
      />
      {suggestions?.map(suggestion => (
        <ListRow
          key={suggestion.code}
          title={suggestion.name}
          description={joinCaptionParts(suggestion.city, findCountry(suggestion.countryCode)?.name)}
          trailing={
            <AppText variant="code" color="accentText">
              {suggestion.code}
            </AppText>
          }
          onPress={() => setLocation(suggestion.city, suggestion)}
        />
      ))}
    </View>
  );
}
