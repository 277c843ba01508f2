import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      icon={SearchX}
      tone="neutral"
      title={t('common.noMatches')}
      description={t('common.noMatchesHint')}
    />
  );
}
