import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { Avatar } from '../../../components/images/Avatar';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Caption } from '../../../components/text/Caption';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useMembership } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useToday';
import type { TimeOffListSchema } from '../../../redux/api/generated-api';
import { useListTimeOffQuery } from '../../../redux/api/team-api';
import { StackScreen } from '../../common/StackScreen';
import { SectionsSkeleton } from '../SectionsSkeleton';
import { OwnTimeOffCard } from './OwnTimeOffCard';
import { RequestTimeOffSheet } from './RequestTimeOffSheet';
import { TimeOffDecisionCard } from './TimeOffDecisionCard';
import { groupTimeOff } from './time-off-filters';
import { useTimeOffText } from './useTimeOffText';

export function TimeOffScreen() {
  const { t } = useTranslation();
  const membership = useMembership();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const { formatTimeOffPeriod } = useTimeOffText();
  const timeOffQuery = useListTimeOffQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const requestAction = {
    icon: Plus,
    label: t('team.timeOff.request'),
    isDisabled: isReadOnly,
    onPress: () => setIsSheetOpen(true),
  };

  function renderSections({ items }: TimeOffListSchema) {
    const { undecided, own, team, past } = groupTimeOff(
      items,
      membership,
      today,
    );
    if ([undecided, own, team, past].every(section => section.length === 0)) {
      return (
        <EmptyState
          icon={TreePalm}
          title={t('team.timeOff.emptyTitle')}
          description={t(
            membership.role === 'admin'
              ? 'team.timeOff.emptyAdminDescription'
              : 'team.timeOff.emptyDescription',
          )}
          action={requestAction}
        />
      );
    }
    return (
      <>
        {undecided.length > 0 && (
          <SectionHeader title={t('team.timeOff.sections.undecided')} />
        )}
        {undecided.map(timeOff => (
          <TimeOffDecisionCard key={timeOff.id} timeOff={timeOff} />
        ))}
        {own.length > 0 && (
          <SectionHeader title={t('team.timeOff.sections.own')} />
        )}
        {own.map(timeOff => (
          <OwnTimeOffCard key={timeOff.id} timeOff={timeOff} />
        ))}
        {team.length > 0 && (
          <>
            <SectionHeader title={t('team.timeOff.sections.team')} />
            <ListGroup>
              {team.map(timeOff => (
                <ListRow
                  key={timeOff.id}
                  leading={<Avatar name={timeOff.staffName} size={40} />}
                  title={timeOff.staffName}
                  subtitle={
                    <>
                      <Caption>{formatTimeOffPeriod(timeOff)}</Caption>
                      {timeOff.overlappingShifts.length > 0 && (
                        <Caption color="warningText">
                          {t('team.timeOff.overlapCount', {
                            count: timeOff.overlappingShifts.length,
                          })}
                        </Caption>
                      )}
                    </>
                  }
                />
              ))}
            </ListGroup>
          </>
        )}
        {past.length > 0 && (
          <SectionHeader title={t('team.timeOff.sections.past')} />
        )}
        {past.map(timeOff => (
          <OwnTimeOffCard key={timeOff.id} timeOff={timeOff} />
        ))}
      </>
    );
  }

  return (
    <StackScreen
      title={t('team.timeOff.title')}
      headerAction={<IconButton variant="tinted" {...requestAction} />}
      onRefresh={timeOffQuery.refetch}
    >
      <QueryBoundary
        query={timeOffQuery}
        skeleton={<SectionsSkeleton rowCounts={[2, 2]} />}
      >
        {renderSections}
      </QueryBoundary>
      {isSheetOpen && (
        <RequestTimeOffSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </StackScreen>
  );
}
