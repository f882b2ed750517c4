import { addPackingItems } from '@stopfolio/core/packing/packingList';
import { parsePackingList } from '@stopfolio/core/packing/parsePackingList';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';
import { sizes } from '../../theme/tokens';
import { useAdditionUndo } from '../trash/useAdditionUndo';

export interface QuickAddFormProps {
  tripId: string;
  usedCategories: string[];
}

export function QuickAddForm({ tripId, usedCategories }: QuickAddFormProps): ReactNode {
  const { t } = useTranslation(['packing', 'common', 'fields']);
  const { store } = useServices();
  const offerUndo = useAdditionUndo();
  const [text, setText] = useState('');
  const [category, setCategory] = useState<string>(t('suggestedCategories.essentials'));
  const [isCategoryNew, setIsCategoryNew] = useState(false);
  const categories = [
    ...new Set([
      ...Object.values(t('suggestedCategories', { returnObjects: true })),
      ...usedCategories,
    ]),
  ];

  const addItems = useAction(async (submittedText: string = text) => {
    const entries = parsePackingList(submittedText, { category, knownCategories: categories });
    // Cleared before the write, so that the next item can be typed meanwhile.
    setText('');
    try {
      const items = await addPackingItems(store, tripId, entries);
      if (entries.length > 0 && items.length === 0) {
        showSnackbar({ text: t('alreadyListed') });
      } else if (entries.length > 1) {
        offerUndo(t('copy.done', { count: items.length }), items);
      }
    } catch (error) {
      setText(submittedText);
      throw error;
    }
  });

  function selectCategory(name: string): void {
    setCategory(name);
    setIsCategoryNew(name === '');
  }

  return (
    <Panel>
      <Row align="flex-end">
        <Column fills>
          {/* Multiline, so that a pasted list keeps its line ends. A typed line end submits. */}
          <TextField
            multiline
            numberOfLines={1}
            label={t('addItems')}
            placeholder={t('addPlaceholder')}
            value={text}
            onChange={value => (value === `${text}\n` ? addItems() : setText(value))}
            style={!text.includes('\n') && styles.singleLine}
          />
        </Column>
        <IconButton
          icon={Plus}
          tone="filled"
          label={t('common:add')}
          onPress={addItems}
          style={styles.addButton}
        />
      </Row>
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <Row role="radiogroup" aria-label={t('fields:packingItem.category')}>
          {categories.map(name => (
            <FilterChip
              key={name}
              role="radio"
              label={name}
              isSelected={!isCategoryNew && name === category}
              onPress={() => selectCategory(name)}
            />
          ))}
          <FilterChip
            role="radio"
            icon={Plus}
            label={t('newCategory')}
            isSelected={isCategoryNew}
            onPress={() => selectCategory('')}
          />
        </Row>
      </ScrollView>
      {isCategoryNew && (
        <TextField autoFocus label={t('categoryName')} value={category} onChange={setCategory} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  singleLine: { minHeight: sizes.control },
  addButton: { width: sizes.control, height: sizes.control },
});
