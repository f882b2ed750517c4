import type { Airport } from '@stopfolio/core/airports/AirportDirectory';
import { LOCATION_FIELDS } from '@stopfolio/core/cards/cardFields';
import type { CardEndpoint } from '@stopfolio/core/cards/cardTimes';
import type { PlaceDirectory } from '@stopfolio/core/cities/PlaceDirectory';
import { findCountry } from '@stopfolio/core/foundation/regions/regions';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { radius, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { CardFormProps } from './CardFormProps';

const MAX_SUGGESTION_COUNT = 5;
const ARROW_KEY_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

export interface LocationFieldProps extends CardFormProps {
  endpoint: CardEndpoint;
  places: PlaceDirectory;
}

/** Free text. On a flight, a picked airport or text that names one fills in its code. */
export function LocationField({
  endpoint,
  places,
  values,
  onChange,
  getError,
}: LocationFieldProps): ReactNode {
  const { t } = useTranslation(['cards', 'fields']);
  const { colors } = useTheme();
  const [isEdited, setIsEdited] = useState(false);
  const [activeIndex, setActiveIndex] = useState(-1);
  const isFlight = values.type === 'flight';
  const field = LOCATION_FIELDS[endpoint];
  const code = values[`${field}Code`];
  const airport = places.airports.findByCode(code);
  const suggestions =
    isFlight && isEdited && !code ? places.searchAirports(values[field], MAX_SUGGESTION_COUNT) : [];

  function setLocation(text: string, match: Airport | undefined): void {
    setIsEdited(true);
    setActiveIndex(-1);
    onChange({
      [field]: text,
      [`${field}Code`]: match?.code ?? '',
      // A zone that was chosen for one airport does not apply to another.
      ...((match?.code ?? '') !== code && { [`${endpoint}TimeZone`]: null }),
    });
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key } = event.nativeEvent;
    const step = ARROW_KEY_STEPS[key];
    const activeAirport = suggestions[activeIndex];
    if (step && suggestions.length > 0) {
      event.preventDefault();
      setActiveIndex(Math.min(Math.max(activeIndex + step, -1), suggestions.length - 1));
    } else if (key === 'Enter' && activeAirport) {
      event.preventDefault();
      setLocation(activeAirport.city, activeAirport);
    }
  }

  /** A typed code becomes its city, since the code stands beside it. Other text stays as typed. */
  function expandCode(): void {
    if (isEdited && airport && places.airports.findByCode(values[field]) === airport) {
      onChange({ [field]: airport.city });
    }
  }

  return (
    <View>
      <TextField
        label={t(`fields:card.${field}`)}
        placeholder={isFlight ? t('editor.airportPlaceholder') : undefined}
        help={joinCaptionParts(code, airport?.name)}
        autoCorrect={false}
        autoCapitalize="words"
        value={values[field]}
        error={getError(field)}
        onChange={text => setLocation(text, isFlight ? places.findAirport(text) : undefined)}
        onKeyPress={handleKeyPress}
        onBlur={expandCode}
        // While suggestions are open, Enter closes them and does not save the card.
        {...(suggestions.length > 0 && { onSubmitEditing: () => setIsEdited(false) })}
      />
      {suggestions.map((suggestion, index) => (
        <View
          key={suggestion.code}
          style={[styles.row, index === activeIndex && { backgroundColor: colors.accentTint }]}>
          <ListRow
            title={suggestion.name}
            description={joinCaptionParts(
              suggestion.city,
              findCountry(suggestion.countryCode)?.name,
            )}
            trailing={
              <AppText variant="code" color="accentText">
                {suggestion.code}
              </AppText>
            }
            onPress={() => setLocation(suggestion.city, suggestion)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xxs, paddingHorizontal: spacing.sm, borderRadius: radius.input },
});
