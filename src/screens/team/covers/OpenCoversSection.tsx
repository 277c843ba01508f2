import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import type { CoverRequestSchema } from '../../../redux/api/generated-api';
import { CoverCard } from './CoverCard';
import { useOfferedCovers } from './useOfferedCovers';

const PREVIEW_COVER_COUNT = 3;

export function OpenCoversSection({
  coverRequests,
}: {
  coverRequests: CoverRequestSchema[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offeredCovers = useOfferedCovers(coverRequests);
  const seeAllAction = {
    label: t('team.covers.seeAll', { count: offeredCovers.length }),
    onPress: () => navigation.navigate('OpenCovers'),
  };
  return (
    <>
      <SectionHeader
        title={t('team.covers.title')}
        action={
          offeredCovers.length > PREVIEW_COVER_COUNT ? seeAllAction : undefined
        }
      />
      {offeredCovers.slice(0, PREVIEW_COVER_COUNT).map(coverRequest => (
        <CoverCard key={coverRequest.id} coverRequest={coverRequest} />
      ))}
      {offeredCovers.length === 0 && (
        <ListGroup>
          <ListRow
            leading={<IconCircle icon={ArrowLeftRight} />}
            title={t('team.covers.emptyTitle')}
            subtitle={t('team.covers.emptyDescription')}
          />
        </ListGroup>
      )}
    </>
  );
}
