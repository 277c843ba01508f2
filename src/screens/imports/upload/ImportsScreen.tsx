import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { PagedList } from '../../../components/lists/PagedList';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { getErrorMessage } from '../../../i18n/error-messages';
import type { ImportListItemSchema } from '../../../redux/api/generated-api';
import {
  useDeleteImportMutation,
  useListImportPagesInfiniteQuery,
} from '../../../redux/api/imports-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { StackScreen } from '../../common/StackScreen';
import { ImportSteps } from './ImportSteps';
import { PastImportRow } from './PastImportRow';
import { UploadPanel } from './UploadPanel';
import { useImportUpload } from './useImportUpload';

export function ImportsScreen() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const upload = useImportUpload();
  const importsQuery = useListImportPagesInfiniteQuery();
  const [deleteImport] = useDeleteImportMutation();
  const [failedJob, setFailedJob] = useState<ImportListItemSchema>();
  const isHistoryEmpty = importsQuery.currentData?.pages[0]?.items.length === 0;

  return (
    <StackScreen title={t('imports.title')} isScrollable={false}>
      <PagedList
        query={importsQuery}
        keyExtractor={job => job.id}
        renderItem={({ item }) => (
          <PastImportRow job={item} onShowFailure={setFailedJob} />
        )}
        ListHeaderComponent={
          <View style={tw`gap-6 pb-3 pt-2`}>
            <View aria-live="polite" style={tw`gap-3`}>
              <UploadPanel {...upload} />
            </View>
            <SectionHeader
              title={t(
                isHistoryEmpty
                  ? 'imports.steps.title'
                  : 'imports.history.title',
              )}
            />
          </View>
        }
        ListEmptyComponent={
          <QueryBoundary
            query={importsQuery}
            skeleton={<ListSkeleton rowCount={3} />}
          >
            {() => <ImportSteps />}
          </QueryBoundary>
        }
      />
      {failedJob && (
        <ConfirmSheet
          icon={FileX}
          title={t('imports.upload.refusedTitle')}
          description={getErrorMessage(failedJob.errors[0])}
          confirmLabel={t('imports.history.remove')}
          cancelLabel={t('common.close')}
          onConfirm={() => deleteImport({ id: failedJob.id }).unwrap()}
          onClose={() => setFailedJob(undefined)}
        />
      )}
    </StackScreen>
  );
}
