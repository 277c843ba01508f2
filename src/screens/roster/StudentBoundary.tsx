import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
} from '../../components/feedback/Skeleton';
import type { StudentSchema } from '../../redux/api/generated-api';
import { StackScreen } from '../common/StackScreen';
import { useStudentsQuery } from './useStudents';

interface StudentBoundaryProps {
  studentId: string;
  children: (student: StudentSchema) => ReactNode;
}

/** Renders a student's screen, or a screen that says why the student is not available. */
export function StudentBoundary({ studentId, children }: StudentBoundaryProps) {
  const { t } = useTranslation();
  const studentsQuery = useStudentsQuery();
  const student = studentsQuery.currentData?.find(({ id }) => id === studentId);
  if (student) {
    return children(student);
  }
  return (
    <StackScreen>
      <QueryBoundary
        query={studentsQuery}
        skeleton={
          <Skeleton>
            <SkeletonRow />
            <SkeletonBlock classes="mt-3 h-4 w-1/2" />
            <SkeletonBlock classes="h-40 rounded-card" />
            <SkeletonBlock classes="mt-3 h-4 w-1/3" />
            <SkeletonBlock classes="h-16 rounded-card" />
          </Skeleton>
        }
      >
        {() => (
          <EmptyState
            icon={UserX}
            tone="neutral"
            title={t('roster.detail.missingTitle')}
            description={t('roster.detail.missingDescription')}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
