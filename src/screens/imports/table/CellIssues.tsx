import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/text/Caption';
import { useFormats } from '../../../hooks/useFormats';
import type { ImportRowSchema } from '../../../redux/api/generated-api';
import { isBlockingIssue, listCellIssues, type RowCell } from '../import-rows';

interface CellIssuesProps {
  row: ImportRowSchema;
  cell: RowCell;
}

export function CellIssues({ row, cell }: CellIssuesProps) {
  const { t } = useTranslation();
  const { formatPhone } = useFormats();

  return listCellIssues(row, cell).map(({ code, value }, index) => (
    <Caption
      key={index}
      weight="semibold"
      color={isBlockingIssue(row, code) ? 'dangerText' : 'warningText'}
    >
      {t(`imports.issues.${code}`, {
        value:
          code === 'third_party_phone'
            ? formatPhone(value)
            : value || row.sourceText,
      })}
    </Caption>
  ));
}
