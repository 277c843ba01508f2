import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListRow } from '../../../components/lists/ListRow';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import type { ImportListItemSchema } from '../../../redux/api/generated-api';
import { joinDetails } from '../../../utils/details';

const ICON_BY_STATUS = {
  parsing: { icon: FileClock, tone: 'warning' },
  preview: { icon: FileClock, tone: 'warning' },
  confirmed: { icon: FileCheck, tone: 'primary' },
  failed: { icon: FileX, tone: 'danger' },
} as const;

interface PastImportRowProps {
  job: ImportListItemSchema;
  onShowFailure: (job: ImportListItemSchema) => void;
}

export function PastImportRow({ job, onShowFailure }: PastImportRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateFrom, getLocalDate } = useFormats();
  const date = formatDateFrom(
    getLocalDate(job.confirmedAt ?? job.createdAt),
    useToday(),
    'short',
  );
  const outcome =
    job.status === 'confirmed'
      ? t('imports.counts.students', { count: job.summary.studentCount })
      : t(`imports.history.status.${job.status}`);

  return (
    <ListRow
      hasChevron
      leading={<IconCircle {...ICON_BY_STATUS[job.status]} />}
      title={job.fileName}
      subtitle={joinDetails(date, outcome)}
      onPress={() =>
        job.status === 'failed'
          ? onShowFailure(job)
          : navigation.navigate('ImportJob', { importId: job.id })
      }
    />
  );
}
