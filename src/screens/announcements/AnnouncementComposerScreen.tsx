import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { useGetAnnouncementQuery } from '../../redux/api/generated-api';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { StackScreen } from '../common/StackScreen';
import { AnnouncementForm } from './AnnouncementForm';
import { AnnouncementSkeleton } from './AnnouncementSkeleton';

export function AnnouncementComposerScreen({
  route,
}: RootScreenProps<'AnnouncementComposer'>) {
  const { t } = useTranslation();
  const announcementId = route.params?.announcementId;
  const query = useGetAnnouncementQuery(
    announcementId ? { id: announcementId } : skipToken,
  );

  if (announcementId && !query.currentData) {
    return (
      <StackScreen title={t('announcements.composer.editTitle')}>
        <QueryBoundary query={query} skeleton={<AnnouncementSkeleton />}>
          {() => null}
        </QueryBoundary>
      </StackScreen>
    );
  }

  const initialText = query.currentData ?? route.params;
  return (
    <AnnouncementForm
      announcementId={announcementId}
      initialTitle={initialText?.title}
      initialBody={initialText?.body}
    />
  );
}
