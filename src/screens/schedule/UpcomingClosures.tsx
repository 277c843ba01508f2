import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ClosureRow } from '../closures/ClosureRow';
import { useUpcomingClosures } from '../closures/useUpcomingClosures';

/** Lists the closures when there are more than the one that ClosureNotice shows. */
export function UpcomingClosures() {
  const { t } = useTranslation();
  const closures = useUpcomingClosures();
  if (closures.length < 2) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('schedule.family.closures')} />
      <ListGroup>
        {closures.map(closure => (
          <ClosureRow key={closure.id} closure={closure} />
        ))}
      </ListGroup>
    </>
  );
}
