import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ChipSelect } from '../../../components/inputs/ChipSelect';
import { SearchField } from '../../../components/inputs/SearchField';
import { AppList } from '../../../components/lists/AppList';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { StudentSchema } from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { listGuardians } from '../families';
import { InviteAllSheet } from '../invites/InviteAllSheet';
import { StudentRow } from './StudentRow';
import {
  buildSearchIndex,
  filterStudents,
  searchStudents,
  STUDENT_FILTERS,
  type StudentFilter,
} from './student-filters';

interface StudentListProps {
  students: StudentSchema[];
  onRefresh: () => unknown;
}

export function StudentList({ students, onRefresh }: StudentListProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isReadOnly = useIsReadOnly();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StudentFilter>('all');
  const [isInvitingAll, setIsInvitingAll] = useState(false);

  // Memoized, so that a keystroke does not normalize thousands of names again.
  const searchIndex = useMemo(() => buildSearchIndex(students), [students]);
  const matches = searchStudents(searchIndex, query);
  const filterOptions = STUDENT_FILTERS.flatMap(value => {
    const count = filterStudents(matches, value).length;
    const isOffered = count > 0 || value === 'all' || value === filter;
    return isOffered
      ? { value, label: t(`roster.filters.${value}`, { count }) }
      : [];
  });
  const uninvitedCount = listGuardians(
    filterStudents(students, 'notInvited'),
  ).filter(guardian => !guardian.inviteStatus).length;

  return (
    <>
      <View style={tw`gap-3 px-5 pb-2`}>
        <SearchField
          label={t('roster.list.search')}
          value={query}
          onChange={setQuery}
        />
        <ChipSelect
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <AppList
        key={filter}
        data={filterStudents(matches, filter)}
        keyExtractor={student => student.id}
        renderItem={({ item }) => <StudentRow student={item} />}
        onRefresh={onRefresh}
        ListHeaderComponent={
          uninvitedCount > 0 && !query ? (
            <Banner
              tone="info"
              icon={Send}
              message={t('roster.list.uninvited', { count: uninvitedCount })}
              action={{
                label: t('roster.inviteAll.action'),
                isDisabled: isReadOnly,
                onPress: () => setIsInvitingAll(true),
              }}
              style={tw`my-1`}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon={SearchX}
            tone="neutral"
            title={t(
              query ? 'common.noMatches' : 'roster.list.emptyFilterTitle',
            )}
            description={query ? t('common.noMatchesHint') : undefined}
            action={{
              label: t('roster.list.showAll'),
              variant: 'secondary',
              onPress() {
                setQuery('');
                setFilter('all');
              },
            }}
          />
        }
      />
      {isInvitingAll && (
        <InviteAllSheet onClose={() => setIsInvitingAll(false)} />
      )}
    </>
  );
}
