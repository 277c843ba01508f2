import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../themes/ThemeProvider';
import type { EntriesByGroup } from '../desk/desk-entries';
import { BoardList, type BoardProps } from './BoardList';
import { BoardTile } from './BoardTile';
import { buildBoardItems, type BoardItem, type MainGroup } from './board-items';

const MAIN_GROUPS: MainGroup[] = ['waiting', 'here', 'due'];

/** One list, under three tiles that stay in view and scroll it to their section. */
export function PhoneBoard({
  groups,
  ...boardProps
}: BoardProps & { groups: EntriesByGroup }) {
  const { tw } = useTheme();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<BoardItem>>(null);
  const items = useMemo(
    () =>
      buildBoardItems(groups, [...MAIN_GROUPS, 'later', 'absent', 'pickedUp']),
    [groups],
  );

  function scrollToGroup(group: MainGroup) {
    listRef.current?.scrollToIndex({
      index: items.findIndex(({ key }) => key === group),
      animated: !isMotionReduced,
    });
  }

  return (
    <>
      <View style={tw`flex-row gap-2 px-5 pb-3`}>
        {MAIN_GROUPS.map(group => (
          <View key={group} style={tw`flex-1`}>
            <BoardTile
              group={group}
              count={groups[group].length}
              onPress={() => scrollToGroup(group)}
            />
          </View>
        ))}
      </View>
      <BoardList isPadded ref={listRef} data={items} {...boardProps} />
    </>
  );
}
