import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { NoMatches } from '../../components/feedback/NoMatches';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { ChipSelect } from '../../components/inputs/ChipSelect';
import { SearchField } from '../../components/inputs/SearchField';
import { PagedList } from '../../components/lists/PagedList';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useToday } from '../../hooks/useToday';
import { useListThreadPagesInfiniteQuery } from '../../redux/api/messaging-api';
import { useTheme } from '../../themes/ThemeProvider';
import { TabScreen } from '../common/TabScreen';
import { FailedMessagesBanner } from './FailedMessagesBanner';
import { InboxEmptyState } from './InboxEmptyState';
import { ScheduleRequestsBanner } from './ScheduleRequestsBanner';
import { ThreadRow } from './ThreadRow';
import {
  buildFilterQuery,
  INBOX_FILTERS,
  type InboxFilter,
} from './inbox-filters';

const SEARCH_DELAY_MS = 300;
const MAX_SEARCH_LENGTH = 100;

export function InboxScreen() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const today = useToday();
  const [filter, setFilter] = useState<InboxFilter>('all');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearchOpen = searchText !== null;
  const search = useDebouncedValue(
    searchText?.trim() || undefined,
    SEARCH_DELAY_MS,
  );
  const threadsQuery = useListThreadPagesInfiniteQuery({
    ...buildFilterQuery(filter),
    search,
  });

  return (
    <TabScreen
      title={t('common.tabs.inbox')}
      isScrollable={false}
      headerAction={
        <View style={tw`flex-row gap-1`}>
          <IconButton
            icon={isSearchOpen ? X : Search}
            label={t(
              isSearchOpen ? 'messaging.inbox.closeSearch' : 'common.search',
            )}
            onPress={() => setSearchText(isSearchOpen ? null : '')}
          />
          <IconButton
            variant="tinted"
            icon={SquarePen}
            label={t('messaging.newMessage.title')}
            isDisabled={isReadOnly}
            onPress={() => navigation.navigate('NewMessage')}
          />
        </View>
      }
      pinnedContent={
        <>
          {isSearchOpen && (
            <SearchField
              autoFocus
              label={t('messaging.inbox.searchLabel')}
              maxLength={MAX_SEARCH_LENGTH}
              value={searchText}
              onChange={setSearchText}
            />
          )}
          <ChipSelect
            value={filter}
            onChange={setFilter}
            options={INBOX_FILTERS.map(value => ({
              value,
              label: t(`messaging.inbox.filters.${value}`),
            }))}
          />
          {!isSearchOpen && <FailedMessagesBanner />}
          {!isSearchOpen && <ScheduleRequestsBanner />}
        </>
      }
    >
      <QueryBoundary isPadded query={threadsQuery} skeleton={<ListSkeleton />}>
        {() => (
          <PagedList
            query={threadsQuery}
            keyExtractor={thread => thread.id}
            renderItem={({ item }) => <ThreadRow thread={item} today={today} />}
            ListEmptyComponent={
              search ? <NoMatches /> : <InboxEmptyState filter={filter} />
            }
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
