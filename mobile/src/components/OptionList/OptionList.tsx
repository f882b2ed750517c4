import { rankByQuery } from '@stopfolio/core/foundation/text/rankByQuery';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';

export interface Option<Value = string> {
  value: Value;
  label: string;
  caption?: string;
  /** Further texts that the search matches. */
  keywords?: string[];
}

export interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value | null;
  onPick: (value: Value) => void;
}

/** A longer list gets a search field and scrolls by itself. */
export const MAX_UNSEARCHED_OPTION_COUNT = 10;

export function OptionList<Value extends string>({
  options,
  value,
  onPick,
}: OptionListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [query, setQuery] = useState('');
  const renderOption = (option: Option<Value>): React.JSX.Element => (
    <ListRow
      key={option.value}
      title={option.label}
      caption={option.caption}
      trailing={option.value === value && <Icon glyph={Check} />}
      onPress={() => onPick(option.value)}
    />
  );
  if (options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return options.map(renderOption);
  }
  const matches = rankByQuery(options, query, option => [
    option.label,
    option.caption ?? '',
    ...(option.keywords ?? []),
  ]);
  return (
    <>
      <SearchField
        label={t('search')}
        value={query}
        onChange={setQuery}
        autoFocus={isWide}
        onSubmit={() => query && matches[0] && onPick(matches[0].value)}
      />
      <FlatList
        data={matches}
        keyExtractor={option => option.value}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText color="textSecondary" align="center">
            {t('noMatches')}
          </AppText>
        }
      />
    </>
  );
}
