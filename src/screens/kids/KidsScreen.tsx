import { useNavigation } from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { useMembership } from '../../hooks/useMembership';
import { getFirstName } from '../../utils/names';
import { ClosureNotice } from '../closures/ClosureNotice';
import { NotificationsOffBanner } from '../common/NotificationsOffBanner';
import { TabScreen } from '../common/TabScreen';
import { KidCard } from './KidCard';
import { KidsSkeleton } from './KidsSkeleton';
import { useKidsQuery } from './useKidsQuery';
import { useSignalSender } from './useSignalSender';

function NoKids() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { center } = useMembership();
  return (
    <EmptyState
      icon={Backpack}
      title={t('kids.empty.title')}
      description={t('kids.empty.description', { center: center.name })}
      action={{
        label: t('kids.messageDesk'),
        onPress: () =>
          navigation.navigate('ParentTabs', { screen: 'Messages' }),
      }}
    />
  );
}

export function KidsScreen() {
  const { t } = useTranslation();
  const { name } = useMembership();
  const kidsQuery = useKidsQuery();
  const sender = useSignalSender(kidsQuery.currentData);

  return (
    <TabScreen
      title={t('kids.greeting', { name: getFirstName(name) })}
      onRefresh={kidsQuery.refetch}
    >
      <NotificationsOffBanner />
      <ClosureNotice />
      <QueryBoundary query={kidsQuery} skeleton={<KidsSkeleton />}>
        {kids =>
          kids.length === 0 ? (
            <NoKids />
          ) : (
            kids.map(kid => (
              <KidCard key={kid.student.id} kid={kid} sender={sender} />
            ))
          )
        }
      </QueryBoundary>
    </TabScreen>
  );
}
