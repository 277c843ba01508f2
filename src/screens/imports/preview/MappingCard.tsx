import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { IconCircle } from '../../../components/images/IconCircle';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { Caption } from '../../../components/text/Caption';
import type { ImportJobSchema } from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { joinDetails } from '../../../utils/details';
import {
  describeMapping,
  listAssumptions,
  listColumns,
} from './mapping-summary';

const NO_BREAK_SPACE = '\u00a0';

/** Takes its text as a prop, so that Trans does not parse a file's headers as markup. */
function ColumnNames({ text }: { text: string }) {
  return (
    <Caption weight="bold" color="text">
      {text}
    </Caption>
  );
}

export function MappingCard({ job }: { job: ImportJobSchema }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { student, phone, slots } = describeMapping(job, t);
  const assumptions = listAssumptions(job, t);
  const counts = [
    t('imports.counts.students', { count: job.summary.studentCount }),
    t('imports.counts.guardians', { count: job.summary.guardianCount }),
    t('imports.counts.slots', { count: job.summary.slotCount }),
  ];
  const isColumnMissing = !(student && phone) && job.summary.studentCount === 0;
  const openSettings = () =>
    navigation.navigate('ImportSettings', { importId: job.id });

  return (
    <>
      <Card variant="filled" style={tw`gap-2`} onPress={openSettings}>
        <View style={tw`flex-row items-center gap-3`}>
          <IconCircle icon={FileSpreadsheet} />
          <View style={tw`flex-1`}>
            <AppText weight="semibold">{job.fileName}</AppText>
            <Caption>
              {joinDetails(
                ...counts.map(count => count.replaceAll(' ', NO_BREAK_SPACE)),
              )}
            </Caption>
          </View>
        </View>
        <Caption color="text">
          {student && phone ? (
            <Trans
              i18nKey={
                slots
                  ? 'imports.mapping.withSlots'
                  : 'imports.mapping.withoutSlots'
              }
              components={{
                student: <ColumnNames text={student} />,
                phone: <ColumnNames text={phone} />,
                slots: <ColumnNames text={slots} />,
              }}
            />
          ) : (
            t('imports.mapping.partial')
          )}{' '}
          <Caption weight="semibold" color="primaryText">
            {t('imports.mapping.change')}
          </Caption>
        </Caption>
        {assumptions.length > 0 && <Caption>{assumptions.join(' ')}</Caption>}
      </Card>
      {isColumnMissing && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={t(
            student
              ? 'imports.mapping.noPhoneColumn'
              : 'imports.mapping.noStudentColumn',
          )}
          action={{ label: t('common.choose'), onPress: openSettings }}
        />
      )}
      {!isColumnMissing &&
        listColumns(job).some(column => column.isUncertain) && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            message={t('imports.mapping.uncertain')}
            action={{
              label: t('imports.mapping.check'),
              onPress: openSettings,
            }}
          />
        )}
    </>
  );
}
