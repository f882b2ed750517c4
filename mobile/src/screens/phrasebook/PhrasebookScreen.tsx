import { filterPhrases } from '@stopfolio/core/phrasebook/filterPhrases';
import { loadPhrases } from '@stopfolio/core/phrasebook/loadPhrases';
import {
  chooseLanguage,
  findCountryLanguage,
  findVisitedCountry,
  LANGUAGE_DETAILS,
  PHRASEBOOK_LANGUAGES,
  type PhrasebookLanguage,
} from '@stopfolio/core/phrasebook/phrasebookLanguages';
import { PHRASE_CATEGORIES, type PhraseCategory } from '@stopfolio/core/phrasebook/phraseIds';
import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { FieldRow } from '../../components/FieldRow';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { SelectField } from '../../components/SelectField';
import { useToday } from '../../hooks/useCurrentTime';
import { useServices } from '../../services/useServices';
import {
  createUtilityScreen,
  type UtilityProps,
} from '../../features/utilities/createUtilityScreen';
import { PhraseRow } from '../../features/phrasebook/PhraseRow';

export const PhrasebookScreen = createUtilityScreen(Phrasebook);

function Phrasebook({ stops }: UtilityProps): ReactNode {
  const { t } = useTranslation('utilities');
  const { audioPlayer } = useServices().adapters;
  useEffect(() => () => audioPlayer.stopClip(), [audioPlayer]);
  const today = useToday();
  const [chosenLanguage, setLanguage] = useState<PhrasebookLanguage>();
  const language = chosenLanguage ?? chooseLanguage(stops, today);
  const country = findVisitedCountry(stops, today);
  const [topic, setTopic] = useState<PhraseCategory | 'all'>('all');
  const [query, setQuery] = useState('');
  const { data: phrases } = useQuery({
    queryKey: ['phrases', language],
    queryFn: () => loadPhrases(language),
    staleTime: Infinity,
    throwOnError: true,
  });
  const matches = filterPhrases(phrases ?? [], query);
  const sections = PHRASE_CATEGORIES.filter(category => topic === 'all' || topic === category)
    .map(category => ({
      category,
      phrases: matches.filter(phrase => phrase.category === category),
    }))
    .filter(section => section.phrases.length > 0);
  const languageOptions = PHRASEBOOK_LANGUAGES.map(value => ({
    value,
    label: t(`phrasebook.languages.${value}`),
    caption: LANGUAGE_DETAILS[value].nativeName,
  })).sort((left, right) => left.label.localeCompare(right.label));

  function showAllPhrases(): void {
    setTopic('all');
    setQuery('');
  }

  return (
    <Screen title={t('phrasebook.title')} subtitle={t('phrasebook.subtitle')}>
      <ScrollContent>
        {country && !chosenLanguage && !findCountryLanguage(country.code) && (
          <Notice
            tone="warning"
            message={t('phrasebook.languageMissing', { country: country.name })}
          />
        )}
        <FieldRow>
          <SelectField
            label={t('phrasebook.language')}
            options={languageOptions}
            value={language}
            onChange={setLanguage}
          />
          <SelectField
            label={t('phrasebook.topic')}
            options={(['all', ...PHRASE_CATEGORIES] as const).map(value => ({
              value,
              label: t(`phrasebook.categories.${value}`),
            }))}
            value={topic}
            onChange={setTopic}
          />
        </FieldRow>
        <SearchField label={t('phrasebook.search')} value={query} onChange={setQuery} />
        {!phrases && <LoadingState />}
        {phrases && sections.length === 0 && (
          <EmptyState
            icon={SearchX}
            title={t('phrasebook.noMatches')}
            action={{ label: t('phrasebook.showAll'), onPress: showAllPhrases }}
          />
        )}
        {sections.map(section => (
          <Section key={section.category} title={t(`phrasebook.categories.${section.category}`)}>
            <Panel isList testID={`phrases-${language}`}>
              {section.phrases.map(phrase => (
                <PhraseRow key={phrase.id} language={language} phrase={phrase} />
              ))}
            </Panel>
          </Section>
        ))}
        <AppText variant="help">{t('phrasebook.disclaimer')}</AppText>
      </ScrollContent>
    </Screen>
  );
}
