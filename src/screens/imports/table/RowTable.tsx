import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppList } from '../../../components/lists/AppList';
import { Caption } from '../../../components/text/Caption';
import type { ImportRowSchema } from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { useWindowSize } from '../../../themes/useWindowSize';
import { TableColumns } from './TableColumns';
import { TableRow } from './TableRow';

const DIGIT_WIDTH = 9.5;

interface RowTableProps {
  rows: ImportRowSchema[];
  /** Names the sheet above its first row, since row numbers repeat across sheets. */
  hasSeveralSheets: boolean;
  onRowPress?: (row: ImportRowSchema) => void;
  onRefresh?: () => unknown;
  /** Scrolls with the table, above it. */
  children: ReactNode;
}

export function RowTable({
  rows,
  hasSeveralSheets,
  onRowPress,
  onRefresh,
  children,
}: RowTableProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { isNarrow } = useWindowSize();
  const maxRowNumber = rows.reduce(
    (max, row) => Math.max(max, row.rowNumber),
    0,
  );
  const numberWidth = String(maxRowNumber).length * DIGIT_WIDTH * fontScale;
  const renderTitle = (title: string) => (
    <Caption weight="semibold" color="text">
      {title}
    </Caption>
  );

  return (
    <AppList
      separator="none"
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => (row.status === 'skipped' ? 'skipped' : 'student')}
      contentContainerStyle={tw`px-5 pb-3`}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <View style={tw`gap-3`}>
          {children}
          {rows.length > 0 && (
            <View style={tw`rounded-t-panel border border-border bg-surface`}>
              <TableColumns
                numberWidth={numberWidth}
                number={renderTitle('#')}
                student={renderTitle(
                  t(
                    isNarrow
                      ? 'imports.table.studentAndGuardian'
                      : 'imports.table.student',
                  ),
                )}
                guardians={
                  isNarrow
                    ? undefined
                    : renderTitle(t('imports.table.guardian'))
                }
              />
            </View>
          )}
        </View>
      }
      renderItem={({ item: row, index }) => (
        <View
          style={tw.style(
            'overflow-hidden border border-t-0 border-border',
            index === rows.length - 1 && 'rounded-b-panel',
          )}
        >
          {hasSeveralSheets && row.sheetName !== rows[index - 1]?.sheetName && (
            <View style={tw`border-b border-border bg-surface px-3 py-1.5`}>
              <Caption weight="semibold">
                {t('imports.table.sheet', { name: row.sheetName })}
              </Caption>
            </View>
          )}
          <TableRow row={row} numberWidth={numberWidth} onPress={onRowPress} />
        </View>
      )}
    />
  );
}
