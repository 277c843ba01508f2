import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { IllustratedHeading } from '../../../components/headers/IllustratedHeading';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { BulkInvitePreviewSchema } from '../../../redux/api/generated-api';
import {
  useInviteAllGuardiansMutation,
  usePreviewBulkInviteQuery,
} from '../../../redux/api/roster-api';
import { InviteAllResult } from './InviteAllResult';

function InviteAllPreview({
  guardianCount,
  unreachableCount,
  restrictedCount,
}: BulkInvitePreviewSchema) {
  const { t } = useTranslation();
  return (
    <>
      {guardianCount > 0 ? (
        <IllustratedHeading
          isCompact
          icon={Send}
          title={t('roster.inviteAll.title', { count: guardianCount })}
          description={t('roster.inviteAll.description')}
        />
      ) : (
        <IllustratedHeading
          isCompact
          icon={Send}
          tone="neutral"
          title={t('roster.inviteAll.emptyTitle')}
        />
      )}
      {unreachableCount > 0 && (
        <Banner
          tone="warning"
          icon={MailX}
          message={t('roster.inviteAll.unreachable', {
            count: unreachableCount,
          })}
        />
      )}
      {restrictedCount > 0 && (
        <Banner
          tone="info"
          icon={ShieldAlert}
          message={t('roster.inviteAll.restricted', { count: restrictedCount })}
        />
      )}
    </>
  );
}

/** Asks to invite every uninvited guardian, and then counts how the invites went out. */
export function InviteAllSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [inviteAllGuardians, { data: result }] =
    useInviteAllGuardiansMutation();
  const [handleInvite, isInviting] = useAsyncAction(() =>
    inviteAllGuardians().unwrap(),
  );
  const previewQuery = usePreviewBulkInviteQuery(undefined, {
    skip: Boolean(result),
  });
  const guardianCount = previewQuery.currentData?.guardianCount ?? 0;
  const canInvite = !result && guardianCount > 0;

  return (
    <BottomSheet
      title={t('roster.inviteAll.action')}
      isTitleHidden
      onClose={onClose}
      footer={
        canInvite ? (
          <>
            <Button
              label={t('roster.inviteAll.confirm', { count: guardianCount })}
              isBusy={isInviting}
              onPress={handleInvite}
            />
            <Button
              label={t('common.cancel')}
              variant="secondary"
              onPress={onClose}
            />
          </>
        ) : (
          <Button
            label={t('common.done')}
            variant={result ? 'primary' : 'secondary'}
            onPress={onClose}
          />
        )
      }
    >
      {result ? (
        <InviteAllResult guardianIds={result.guardianIds} />
      ) : (
        <QueryBoundary
          query={previewQuery}
          skeleton={<ListSkeleton rowCount={3} />}
        >
          {preview => <InviteAllPreview {...preview} />}
        </QueryBoundary>
      )}
    </BottomSheet>
  );
}
