import { useGetImportQuery } from '../../redux/api/imports-api';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { JobPlaceholder } from './JobPlaceholder';
import { ImportPreview } from './preview/ImportPreview';
import { ImportSummary } from './summary/ImportSummary';

export function ImportJobScreen({ route }: RootScreenProps<'ImportJob'>) {
  const jobQuery = useGetImportQuery({ id: route.params.importId });
  const job = jobQuery.currentData;

  if (!job) {
    return <JobPlaceholder query={jobQuery} />;
  }
  return job.status === 'confirmed' ? (
    <ImportSummary job={job} />
  ) : (
    <ImportPreview job={job} onRefresh={jobQuery.refetch} />
  );
}
