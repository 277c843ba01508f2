import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import type { EntriesByGroup } from '../desk/desk-entries';
import { BoardList, type BoardProps } from './BoardList';
import { BoardTile } from './BoardTile';
import {
  buildBoardItems,
  type BoardGroup,
  type MainGroup,
} from './board-items';

const COLUMNS: [MainGroup, ...BoardGroup[]][] = [
  ['here'],
  ['waiting', 'pickedUp'],
  ['due', 'later', 'absent'],
];

/** Three columns that scroll separately. Each one's tile replaces its first heading. */
export function TabletBoard({
  groups,
  ...boardProps
}: BoardProps & { groups: EntriesByGroup }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 flex-row gap-4 px-5`}>
      {COLUMNS.map(columnGroups => {
        const [mainGroup] = columnGroups;
        return (
          <View key={mainGroup} style={tw`flex-1 gap-3`}>
            <BoardTile group={mainGroup} count={groups[mainGroup].length} />
            <BoardList
              data={buildBoardItems(groups, columnGroups).slice(1)}
              {...boardProps}
            />
          </View>
        );
      })}
    </View>
  );
}
