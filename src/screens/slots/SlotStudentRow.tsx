import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/images/Avatar';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { Caption } from '../../components/text/Caption';
import type { SlotStudentSchema } from '../../redux/api/generated-api';

interface SlotStudentRowProps extends Omit<
  ListRowProps,
  'title' | 'subtitle' | 'leading'
> {
  student: SlotStudentSchema;
  /** Further lines under the grade. */
  children?: ReactNode;
}

export function SlotStudentRow({
  student,
  children,
  ...rowProps
}: SlotStudentRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={student.name} />}
      title={student.name}
      subtitle={
        <>
          {student.grade ? (
            <Caption>{t('common.grade', { grade: student.grade })}</Caption>
          ) : null}
          {children}
        </>
      }
      {...rowProps}
    />
  );
}
