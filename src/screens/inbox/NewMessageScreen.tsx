import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { NoMatches } from '../../components/feedback/NoMatches';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Avatar } from '../../components/images/Avatar';
import { SearchField } from '../../components/inputs/SearchField';
import { AppList } from '../../components/lists/AppList';
import { ListRow } from '../../components/lists/ListRow';
import { useListMessageRecipientsQuery } from '../../redux/api/messaging-api';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { createSearchMatcher, normalizeSearchText } from '../../utils/search';
import { StackScreen } from '../common/StackScreen';
import { formatGuardianRelation } from './guardian-labels';

export function NewMessageScreen({
  navigation,
}: RootScreenProps<'NewMessage'>) {
  const { t } = useTranslation();
  const recipientsQuery = useListMessageRecipientsQuery();
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createSearchMatcher(searchText);

  const noRecipientsState = (
    <EmptyState
      icon={Users}
      title={t('messaging.newMessage.emptyTitle')}
      description={t('messaging.newMessage.emptyDescription')}
      action={{
        icon: UserPlus,
        label: t('messaging.newMessage.addStudent'),
        onPress: () => navigation.navigate('AddStudent'),
      }}
    />
  );

  return (
    <StackScreen
      title={t('messaging.newMessage.title')}
      isScrollable={false}
      pinnedContent={
        <SearchField
          label={t('messaging.newMessage.searchLabel')}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <QueryBoundary
        isPadded
        query={recipientsQuery}
        skeleton={<ListSkeleton />}
      >
        {({ items }) => (
          <AppList
            data={items.filter(({ name, studentNames }) =>
              matchesSearch(
                normalizeSearchText([name, ...studentNames].join(' ')),
              ),
            )}
            keyExtractor={recipient => recipient.guardianId}
            onRefresh={recipientsQuery.refetch}
            renderItem={({ item: { guardianId, name, studentNames } }) => (
              <ListRow
                hasChevron
                title={name}
                subtitle={formatGuardianRelation(t, studentNames)}
                leading={<Avatar name={name} />}
                onPress={() => navigation.replace('Thread', { guardianId })}
              />
            )}
            ListEmptyComponent={
              items.length > 0 ? <NoMatches /> : noRecipientsState
            }
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
