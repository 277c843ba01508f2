import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { createSearchMatcher, normalizeSearchText } from '../../utils/search';
import { NoMatches } from '../feedback/NoMatches';
import { SearchField } from '../inputs/SearchField';
import { AppList } from '../lists/AppList';
import { ListGroup } from '../lists/ListGroup';
import { RadioRow } from '../lists/RadioRow';
import { BottomSheet } from './BottomSheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [query, setQuery] = useState('');

  function getRowProps(option: SheetOption<Value>) {
    return {
      title: option.label,
      subtitle: option.description,
      isSelected: option.value === value,
      onPress() {
        onChange(option.value);
        onClose();
      },
    };
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <ListGroup>
          {options.map(option => (
            <RadioRow key={option.value} {...getRowProps(option)} />
          ))}
        </ListGroup>
      </BottomSheet>
    );
  }

  const matchesQuery = createSearchMatcher(query);
  return (
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      <View style={tw`px-5 pb-2`}>
        <SearchField
          label={t('common.search')}
          value={query}
          onChange={setQuery}
        />
      </View>
      <AppList
        data={options.filter(({ label, description = '' }) =>
          matchesQuery(normalizeSearchText(`${label} ${description}`)),
        )}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => <RadioRow {...getRowProps(item)} />}
        ListEmptyComponent={<NoMatches />}
      />
    </BottomSheet>
  );
}
