import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { OptionSheet } from '../../../components/modals/OptionSheet';
import { Caption } from '../../../components/text/Caption';
import type {
  ImportColumnBody,
  ImportColumnSchema,
  ImportField,
  ImportTableSchema,
} from '../../../redux/api/generated-api';
import type { Tone } from '../../../themes/colors';
import { getColumnLabel } from '../preview/mapping-summary';

const FIELDS: ImportField[] = [
  'unused',
  'student_name',
  'student_first_name',
  'student_last_name',
  'grade',
  'guardian_phone',
  'guardian_name',
  'guardian_first_name',
  'guardian_last_name',
  'guardian_email',
  'guardian_relation',
  'schedule',
  'weekday',
  'date',
  'time',
  'end_time',
  'duration',
  'subject',
  'student_list',
  'status',
  'notes',
  'student_id',
  'family_id',
];

interface ColumnMappingProps {
  table: ImportTableSchema;
  /** The columns that the admin has changed, in any table. */
  value: ImportColumnBody[];
  onChange: (value: ImportColumnBody[]) => void;
}

function getFieldTone({ field, isUncertain }: ImportColumnSchema): Tone {
  if (field === 'unused') {
    return 'neutral';
  }
  return isUncertain ? 'warning' : 'primary';
}

export function ColumnMapping({ table, value, onChange }: ColumnMappingProps) {
  const { t } = useTranslation();
  const [editedColumn, setEditedColumn] = useState<ImportColumnSchema>();
  const columns = table.columns.map(column => {
    const change = value.find(({ key }) => key === column.key);
    return change ? { ...column, ...change, isUncertain: false } : column;
  });

  function describeField({ field, isUncertain }: ImportColumnSchema) {
    const label = t(`imports.fields.${field}`);
    return isUncertain ? t('imports.settings.guess', { label }) : label;
  }

  return (
    <>
      <SectionHeader
        title={
          table.sheetName
            ? t('imports.settings.sheetColumns', { name: table.sheetName })
            : t('imports.settings.columns')
        }
      />
      <ListGroup>
        {columns.map(column => (
          <ListRow
            key={column.key}
            hasChevron
            title={getColumnLabel(column, t)}
            subtitle={
              <Caption numberOfLines={1}>
                {column.sampleValues.join(', ') ||
                  t('imports.settings.emptyColumn')}
              </Caption>
            }
            badge={
              <Badge
                label={describeField(column)}
                tone={getFieldTone(column)}
              />
            }
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </ListGroup>
      {editedColumn && (
        <OptionSheet
          title={t('imports.settings.chooseField', {
            column: getColumnLabel(editedColumn, t),
          })}
          options={FIELDS.map(field => ({
            value: field,
            label: t(`imports.fields.${field}`),
          }))}
          value={editedColumn.field}
          onChange={field =>
            onChange([
              ...value.filter(({ key }) => key !== editedColumn.key),
              { key: editedColumn.key, field },
            ])
          }
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </>
  );
}
