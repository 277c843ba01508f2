import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { NoMatches } from '../../components/feedback/NoMatches';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { SearchField } from '../../components/inputs/SearchField';
import { AppList } from '../../components/lists/AppList';
import { BottomSheet } from '../../components/modals/BottomSheet';
import {
  useListStudentsQuery,
  type SlotDetailSchema,
} from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { createSearchMatcher, normalizeSearchText } from '../../utils/search';
import { SlotStudentRow } from './SlotStudentRow';
import { useEnrollAction } from './useEnrollAction';

interface EnrollStudentSheetProps extends SlotDetailSchema {
  onClose: () => void;
}

/** Picks a student for slot. */
export function EnrollStudentSheet({
  slot,
  enrollments,
  onClose,
}: EnrollStudentSheetProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const studentsQuery = useListStudentsQuery();
  const [searchText, setSearchText] = useState('');
  const { requestEnrollment, isEnrolling, conflictSheet } =
    useEnrollAction(onClose);
  const matchesSearch = createSearchMatcher(searchText);
  const enrolledStudentIds = new Set(
    enrollments
      .filter(({ endsOn }) => endsOn === null)
      .map(({ student }) => student.id),
  );

  const emptyState = searchText ? (
    <NoMatches />
  ) : (
    <EmptyState
      isCompact
      icon={Users}
      title={t('schedule.enroll.noStudentsTitle')}
      description={t('schedule.enroll.noStudentsDescription')}
    />
  );

  return (
    <BottomSheet
      title={t('schedule.enroll.chooseStudent')}
      isScrollable={false}
      onClose={onClose}
    >
      <View style={tw`px-5 pb-2`}>
        <SearchField
          label={t('common.search')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <QueryBoundary isPadded query={studentsQuery} skeleton={<ListSkeleton />}>
        {({ items }) => (
          <AppList
            data={items.filter(
              student =>
                student.active &&
                !enrolledStudentIds.has(student.id) &&
                matchesSearch(normalizeSearchText(student.name)),
            )}
            keyExtractor={student => student.id}
            renderItem={({ item: student }) => (
              <SlotStudentRow
                student={student}
                isDisabled={isEnrolling}
                onPress={() => requestEnrollment({ student, slot })}
              />
            )}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryBoundary>
      {conflictSheet}
    </BottomSheet>
  );
}
