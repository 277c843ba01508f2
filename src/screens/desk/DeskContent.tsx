import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipSelect } from '../../components/inputs/ChipSelect';
import { SearchField } from '../../components/inputs/SearchField';
import { AppList } from '../../components/lists/AppList';
import { Caption } from '../../components/text/Caption';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useTheme } from '../../themes/ThemeProvider';
import { DeskEmptyState } from './DeskEmptyState';
import { DeskRow, getPrimaryAction } from './DeskRow';
import { DeskStrip } from './DeskStrip';
import { buildDeskEntry, type DeskEntry } from './desk-entries';
import { StudentSheet, type SheetRequest } from './sheets/StudentSheet';
import { useAttendanceActions } from './useAttendanceActions';
import type { DeskData } from './useDeskData';
import {
  GROUP_FILTERS,
  OTHERS_HEADING,
  useDeskItems,
  type DeskFilter,
  type DeskItem,
} from './useDeskItems';
import { useDeskSearch } from './useDeskSearch';

interface DeskContentProps {
  data: DeskData;
  onRefresh: () => unknown;
}

const getItemKey = (item: DeskItem) =>
  item === OTHERS_HEADING ? item : item.id;
const getItemType = (item: DeskItem) =>
  item === OTHERS_HEADING ? 'heading' : 'row';

export function DeskContent({ data, onRefresh }: DeskContentProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isReadOnly = useIsReadOnly();
  const { query, changeQuery, clearAfterCheckIn, isDoubleTap } =
    useDeskSearch();
  const { checkIn } = useAttendanceActions(clearAfterCheckIn);
  const { items, filter, selectFilter } = useDeskItems(data, query);
  const [sheet, setSheet] = useState<SheetRequest>();
  const listRef = useRef<FlashListRef<DeskItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  const runPrimaryAction = useCallback(
    (entry: DeskEntry) => {
      if (isDoubleTap()) {
        return;
      }
      const action = getPrimaryAction(entry);
      if (action === 'checkIn') {
        checkIn(entry);
      } else {
        setSheet({ type: action, studentId: entry.student.id });
      }
    },
    [checkIn, isDoubleTap],
  );

  const openQuickActions = useCallback(
    ({ student }: DeskEntry) =>
      setSheet({ type: 'quickActions', studentId: student.id }),
    [],
  );

  function renderItem({ item }: { item: DeskItem }) {
    if (item === OTHERS_HEADING) {
      return (
        <Caption role="heading" weight="semibold" style={tw`pb-2 pt-5`}>
          {t('desk.everyoneElse')}
        </Caption>
      );
    }
    return (
      <DeskRow
        {...buildDeskEntry(item, data.days.get(item.id), data.clock)}
        isReadOnly={isReadOnly}
        onPress={runPrimaryAction}
        onLongPress={openQuickActions}
      />
    );
  }

  return (
    <>
      <View style={tw`gap-3 px-5 pb-2`}>
        <DeskStrip
          groups={data.groups}
          hasIdleState={!isReadOnly}
          onOpenEntry={runPrimaryAction}
        />
        <SearchField
          label={t('desk.searchStudents')}
          value={query}
          onChange={changeQuery}
        />
        {data.students.size > 0 && (
          <ChipSelect<DeskFilter>
            value={filter}
            onChange={selectFilter}
            options={[
              { value: 'all', label: t('common.all') },
              ...GROUP_FILTERS.map(group => ({
                value: group,
                label: t(`desk.groups.${group}.filter`, {
                  count: data.groups[group].length,
                }),
              })),
            ]}
          />
        )}
      </View>
      <AppList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        onRefresh={onRefresh}
        ListEmptyComponent={<DeskEmptyState query={query} filter={filter} />}
      />
      {sheet && (
        <StudentSheet
          {...sheet}
          data={data}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
