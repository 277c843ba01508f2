import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import {
  useListClosuresQuery,
  type ClosureListSchema,
  type ClosureSchema,
} from '../../redux/api/generated-api';
import { StackScreen } from '../common/StackScreen';
import { AnnouncementOffer } from './AnnouncementOffer';
import { ClosureCard } from './ClosureCard';
import { ClosureSheet } from './ClosureSheet';
import { useClosureText } from './useClosureText';

export function ClosuresScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const { buildAnnouncement } = useClosureText();
  const closuresQuery = useListClosuresQuery();
  const [openSheet, setOpenSheet] = useState<{ closure?: ClosureSchema }>();
  const [changedClosureId, setChangedClosureId] = useState<string>();

  const addAction = {
    icon: Plus,
    label: t('schedule.closures.add'),
    isDisabled: isReadOnly,
    onPress: () => setOpenSheet({}),
  };

  function openComposer(closure: ClosureSchema) {
    setChangedClosureId(undefined);
    navigation.navigate('AnnouncementComposer', buildAnnouncement(closure));
  }

  function renderClosures({ items: closures }: ClosureListSchema) {
    if (closures.length === 0) {
      return (
        <EmptyState
          icon={CalendarOff}
          title={t('schedule.closures.emptyTitle')}
          description={t('schedule.closures.emptyDescription')}
          action={addAction}
        />
      );
    }
    const changedClosure = closures.find(
      closure => closure.id === changedClosureId,
    );
    return (
      <>
        {changedClosure && (
          <AnnouncementOffer
            onAccept={() => openComposer(changedClosure)}
            onDismiss={() => setChangedClosureId(undefined)}
          />
        )}
        {closures.map(closure => (
          <ClosureCard
            key={closure.id}
            closure={closure}
            onEdit={() => setOpenSheet({ closure })}
            onAnnounce={() => openComposer(closure)}
          />
        ))}
      </>
    );
  }

  return (
    <StackScreen
      title={t('schedule.closures.title')}
      headerAction={<IconButton variant="tinted" {...addAction} />}
      onRefresh={closuresQuery.refetch}
    >
      <QueryBoundary
        query={closuresQuery}
        skeleton={<ListSkeleton isGrouped rowCount={3} />}
      >
        {renderClosures}
      </QueryBoundary>
      {openSheet && (
        <ClosureSheet
          closure={openSheet.closure}
          onDatesChanged={setChangedClosureId}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </StackScreen>
  );
}
