import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { ImportJobSchema } from '../../../redux/api/generated-api';
import { useGetImportQuery } from '../../../redux/api/imports-api';
import type { RootScreenProps } from '../../../types/navigation/root-params';
import { FormScreen } from '../../common/FormScreen';
import { JobPlaceholder } from '../JobPlaceholder';
import { ColumnMapping } from './ColumnMapping';
import { OptionFields } from './OptionFields';
import { useSettingsForm } from './useSettingsForm';

function ImportSettingsForm({ job }: { job: ImportJobSchema }) {
  const { t } = useTranslation();
  const form = useSettingsForm(job);

  return (
    <FormScreen
      title={t('imports.settings.title')}
      form={form}
      submitLabel={t('imports.settings.submit')}
      isSubmitDisabled={useIsReadOnly()}
    >
      <OptionFields job={job} form={form} />
      {job.layout.tables.map((table, index) => (
        <ColumnMapping
          key={index}
          table={table}
          {...form.bindField('columns')}
        />
      ))}
    </FormScreen>
  );
}

export function ImportSettingsScreen({
  route,
}: RootScreenProps<'ImportSettings'>) {
  const jobQuery = useGetImportQuery({ id: route.params.importId });

  return jobQuery.currentData ? (
    <ImportSettingsForm job={jobQuery.currentData} />
  ) : (
    <JobPlaceholder query={jobQuery} />
  );
}
