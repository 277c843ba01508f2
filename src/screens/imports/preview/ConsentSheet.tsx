import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Avatar } from '../../../components/images/Avatar';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { Caption } from '../../../components/text/Caption';
import type { ImportJobSchema } from '../../../redux/api/generated-api';
import { listIssues } from '../import-rows';

const MAX_LISTED_LINK_COUNT = 30;

interface ConsentSheetProps {
  job: ImportJobSchema;
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Whether job gives someone access to a child, overfills a slot or takes a seat away. */
export function needsConsent({ rows, summary }: ImportJobSchema): boolean {
  return (
    listIssues(rows, 'phone_already_invited').length > 0 ||
    listIssues(rows, 'pickup_restricted').length > 0 ||
    summary.overfilledSlotCount > 0 ||
    summary.endedEnrollmentCount > 0
  );
}

export function ConsentSheet({ job, ...sheetProps }: ConsentSheetProps) {
  const { t } = useTranslation();
  const invitedLinks = listIssues(job.rows, 'phone_already_invited');
  const warnings = [
    {
      name: 'restricted',
      count: listIssues(job.rows, 'pickup_restricted').length,
    },
    { name: 'overfilled', count: job.summary.overfilledSlotCount },
    { name: 'ended', count: job.summary.endedEnrollmentCount },
  ] as const;

  return (
    <ConfirmSheet
      icon={ShieldAlert}
      title={t('imports.consent.title')}
      description={t('imports.consent.description')}
      confirmLabel={t('imports.preview.confirm', {
        count: job.summary.studentCount,
      })}
      cancelLabel={t('imports.consent.cancel')}
      {...sheetProps}
    >
      {warnings
        .filter(({ count }) => count > 0)
        .map(({ name, count }) => (
          <Banner
            key={name}
            tone="warning"
            icon={TriangleAlert}
            message={t(`imports.consent.${name}`, { count })}
          />
        ))}
      {invitedLinks.length > 0 && (
        <ListGroup>
          {invitedLinks
            .slice(0, MAX_LISTED_LINK_COUNT)
            .map(({ key, studentName, value: guardianName }) => (
              <ListRow
                key={key}
                leading={<Avatar name={guardianName} />}
                title={guardianName}
                subtitle={t('imports.consent.invitedLink', { studentName })}
              />
            ))}
        </ListGroup>
      )}
      {invitedLinks.length > MAX_LISTED_LINK_COUNT && (
        <Caption isCentered>
          {t('imports.consent.moreLinks', {
            total: invitedLinks.length - MAX_LISTED_LINK_COUNT,
          })}
        </Caption>
      )}
    </ConfirmSheet>
  );
}
