import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { Caption } from '../../../components/text/Caption';
import { useFormats } from '../../../hooks/useFormats';
import type { ImportRowSchema } from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { CellIssues } from './CellIssues';
import { TableColumns } from './TableColumns';

interface TableRowProps {
  row: ImportRowSchema;
  numberWidth: number;
  onPress?: (row: ImportRowSchema) => void;
}

function StudentCell({ row }: { row: ImportRowSchema }) {
  const { t } = useTranslation();
  const { formatWeekday, formatLocalTimeRange } = useFormats();

  if (row.skipReason) {
    return (
      <>
        <Caption weight="semibold" numberOfLines={1}>
          {row.studentName || row.sourceText}
        </Caption>
        <Caption>{t(`imports.skipReasons.${row.skipReason}`)}</Caption>
      </>
    );
  }
  return (
    <>
      {row.studentName ? (
        <Caption weight="bold" color="text">
          {row.studentName}
        </Caption>
      ) : null}
      <CellIssues row={row} cell="student" />
      {row.slots.map(({ weekday, startTime, endTime }, index) => (
        <Caption
          key={index}
        >{`${formatWeekday(weekday, 'short')} ${formatLocalTimeRange(startTime, endTime)}`}</Caption>
      ))}
      <CellIssues row={row} cell="slots" />
      {row.changes.map(change => (
        <Caption key={change} weight="semibold" color="infoText">
          {t(`imports.changes.${change}`)}
        </Caption>
      ))}
    </>
  );
}

function GuardiansCell({ row }: { row: ImportRowSchema }) {
  const { formatPhone } = useFormats();

  return (
    <>
      {row.guardians.map(({ name, phone }, index) => (
        <View key={index}>
          {name ? <Caption color="text">{name}</Caption> : null}
          {phone ? <Caption>{formatPhone(phone)}</Caption> : null}
        </View>
      ))}
      <CellIssues row={row} cell="guardians" />
    </>
  );
}

export function TableRow({ row, numberWidth, onPress }: TableRowProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const style = tw.style(
    row.issues.length > 0 && 'bg-warningSurface',
    row.status === 'blocked' && 'bg-dangerSurface',
  );
  const columns = (
    <TableColumns
      numberWidth={numberWidth}
      number={<Caption>{row.rowNumber}</Caption>}
      student={<StudentCell row={row} />}
      guardians={!row.skipReason && <GuardiansCell row={row} />}
    />
  );

  return onPress ? (
    <AppPressable
      accessibilityHint={t('imports.table.editHint')}
      onPress={() => onPress(row)}
      style={style}
    >
      {columns}
    </AppPressable>
  ) : (
    <View style={style}>{columns}</View>
  );
}
