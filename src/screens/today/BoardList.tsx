import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { AppList, type AppListProps } from '../../components/lists/AppList';
import { Divider } from '../../components/lists/Divider';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useTheme } from '../../themes/ThemeProvider';
import type { DeskEntry } from '../desk/desk-entries';
import { BoardRow } from './BoardRow';
import type { BoardItem } from './board-items';

export interface BoardProps {
  now: number;
  onOpenEntry: (entry: DeskEntry) => void;
  onRefresh: () => unknown;
}

type BoardListProps = BoardProps &
  Pick<AppListProps<BoardItem>, 'data' | 'ref'> & { isPadded?: boolean };

export function BoardList({
  now,
  onOpenEntry,
  isPadded,
  ...listProps
}: BoardListProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();

  function renderItem({ item, index }: { item: BoardItem; index: number }) {
    switch (item.type) {
      case 'heading':
        return (
          <AppText
            role="heading"
            variant="heading"
            style={tw.style('pb-3', index > 0 ? 'pt-4' : 'pt-1')}
          >
            {t(`desk.groups.${item.group}.title`)}
          </AppText>
        );
      case 'spacer':
        return <View style={tw`h-11`} />;
      case 'empty':
        return (
          <Card variant="filled" style={tw`py-5`}>
            <Caption isCentered>{t(`desk.groups.${item.group}.empty`)}</Caption>
          </Card>
        );
      case 'row':
        return (
          <View
            style={tw.style(
              'bg-surface px-4',
              item.isFirst && 'rounded-t-card',
              item.isLast && 'rounded-b-card',
            )}
          >
            {!item.isFirst && <Divider />}
            <BoardRow {...item.entry} now={now} onPress={onOpenEntry} />
          </View>
        );
    }
  }

  return (
    <AppList
      separator="none"
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      contentContainerStyle={tw.style(isPadded && 'px-5')}
      {...listProps}
    />
  );
}
