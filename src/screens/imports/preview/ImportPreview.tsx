import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { ChipSelect } from '../../../components/inputs/ChipSelect';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import type {
  ImportJobSchema,
  ImportRowSchema,
} from '../../../redux/api/generated-api';
import { useDeleteImportMutation } from '../../../redux/api/imports-api';
import { StackScreen } from '../../common/StackScreen';
import { RowEditorSheet } from '../editor/RowEditorSheet';
import {
  findPossibleSiblingRow,
  groupRowsByFilter,
  hasSeveralSheets,
  ROW_FILTERS,
  type RowFilter,
} from '../import-rows';
import { RowTable } from '../table/RowTable';
import { ConfirmFooter } from './ConfirmFooter';
import { MappingCard } from './MappingCard';

interface ImportPreviewProps {
  job: ImportJobSchema;
  onRefresh: () => unknown;
}

export function ImportPreview({ job, onRefresh }: ImportPreviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteImport] = useDeleteImportMutation();
  const [selectedFilter, setSelectedFilter] = useState<RowFilter>('all');
  const [editedRow, setEditedRow] = useState<ImportRowSchema>();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const rowsByFilter = useMemo(() => groupRowsByFilter(job.rows), [job.rows]);
  const filters = ROW_FILTERS.filter(value => rowsByFilter[value].length > 0);
  const filter = filters.includes(selectedFilter) ? selectedFilter : 'all';

  async function discardImport() {
    await deleteImport({ id: job.id }).unwrap();
    navigation.goBack();
  }

  return (
    <StackScreen
      title={t('imports.preview.title')}
      isScrollable={false}
      headerAction={
        <IconButton
          icon={Trash}
          label={t('imports.discard.action')}
          onPress={() => setIsDiscarding(true)}
        />
      }
      footer={<ConfirmFooter job={job} />}
    >
      <RowTable
        rows={rowsByFilter[filter]}
        hasSeveralSheets={hasSeveralSheets(job.rows)}
        onRowPress={setEditedRow}
        onRefresh={onRefresh}
      >
        <MappingCard job={job} />
        <ChipSelect
          options={filters.map(value => ({
            value,
            label: t(`imports.filters.${value}`, {
              total: rowsByFilter[value].length,
            }),
          }))}
          value={filter}
          onChange={setSelectedFilter}
        />
      </RowTable>
      {editedRow && (
        <RowEditorSheet
          importId={job.id}
          row={editedRow}
          siblingRow={findPossibleSiblingRow(job.rows, editedRow)}
          onClose={() => setEditedRow(undefined)}
        />
      )}
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          icon={Trash}
          title={t('imports.discard.title')}
          description={t('imports.discard.description')}
          confirmLabel={t('imports.discard.action')}
          onConfirm={discardImport}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </StackScreen>
  );
}
