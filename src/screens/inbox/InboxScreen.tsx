import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { TabScreen } from '../shared/TabScreen';

export function InboxScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.inbox')}>
      <ListSkeleton />
    </TabScreen>
  );
}
