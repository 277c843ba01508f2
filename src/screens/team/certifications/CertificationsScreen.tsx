import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useMembership } from '../../../hooks/useMembership';
import type { CertificationListSchema } from '../../../redux/api/generated-api';
import { useListCertificationsQuery } from '../../../redux/api/team-api';
import { StackScreen } from '../../common/StackScreen';
import { CertificationList } from './CertificationList';
import { CertificationOverview } from './CertificationOverview';

export function CertificationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  const isReadOnly = useIsReadOnly();
  const certificationsQuery = useListCertificationsQuery();
  const addAction = {
    icon: Plus,
    label: t('team.certifications.add'),
    isDisabled: isReadOnly,
    onPress: () => navigation.navigate('CertificationForm', {}),
  };

  function renderCertifications({ items }: CertificationListSchema) {
    if (items.length === 0) {
      return (
        <EmptyState
          icon={Award}
          title={t('team.certifications.emptyTitle')}
          description={t('team.certifications.emptyDescription')}
          action={addAction}
        />
      );
    }
    return role === 'admin' ? (
      <CertificationOverview certifications={items} />
    ) : (
      <CertificationList certifications={items} />
    );
  }

  return (
    <StackScreen
      title={t('team.certifications.title')}
      headerAction={<IconButton variant="tinted" {...addAction} />}
      onRefresh={certificationsQuery.refetch}
    >
      <QueryBoundary
        query={certificationsQuery}
        skeleton={<ListSkeleton isGrouped rowCount={3} />}
      >
        {renderCertifications}
      </QueryBoundary>
    </StackScreen>
  );
}
