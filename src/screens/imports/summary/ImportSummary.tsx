import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Banner } from '../../../components/feedback/Banner';
import { IllustratedHeading } from '../../../components/headers/IllustratedHeading';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { Caption } from '../../../components/text/Caption';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { ImportJobSchema } from '../../../redux/api/generated-api';
import { usePreviewBulkInviteQuery } from '../../../redux/api/roster-api';
import { StackScreen } from '../../common/StackScreen';
import { InviteAllSheet } from '../../roster/invites/InviteAllSheet';
import { hasSeveralSheets, isLeftOut } from '../import-rows';
import { RowTable } from '../table/RowTable';
import { SummaryCounts } from './SummaryCounts';

export function ImportSummary({ job }: { job: ImportJobSchema }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const [isInviting, setIsInviting] = useState(false);
  const { data: invitePreview } = usePreviewBulkInviteQuery();
  const canInvite = invitePreview?.guardianCount !== 0;
  const leftOutRows = job.rows.filter(isLeftOut);

  function openStudents() {
    // Back then returns to the tabs, not to the finished import.
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Students');
  }

  return (
    <StackScreen
      isScrollable={false}
      footer={
        <>
          {canInvite && (
            <Caption isCentered>{t('imports.summary.inviteNote')}</Caption>
          )}
          <ButtonRow>
            <Button
              variant={canInvite ? 'secondary' : 'primary'}
              label={t('imports.summary.viewStudents')}
              onPress={openStudents}
            />
            {canInvite && (
              <Button
                icon={Send}
                label={t('roster.inviteAll.action')}
                isDisabled={isReadOnly}
                onPress={() => setIsInviting(true)}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      <RowTable
        rows={leftOutRows}
        hasSeveralSheets={hasSeveralSheets(job.rows)}
      >
        <IllustratedHeading
          icon={CircleCheck}
          title={t('imports.summary.title')}
          description={job.fileName}
        />
        <Banner
          tone="primary"
          icon={ShieldCheck}
          title={t('imports.summary.verifiedTitle')}
          message={t('imports.summary.verified')}
        />
        <SummaryCounts summary={job.summary} />
        {leftOutRows.length > 0 && (
          <>
            <SectionHeader
              title={t('imports.summary.leftOut', {
                count: leftOutRows.length,
              })}
            />
            <Caption>
              {t('imports.summary.leftOutHint', { count: leftOutRows.length })}
            </Caption>
          </>
        )}
      </RowTable>
      {isInviting && <InviteAllSheet onClose={() => setIsInviting(false)} />}
    </StackScreen>
  );
}
