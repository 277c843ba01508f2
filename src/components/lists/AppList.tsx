import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { useRefreshControl } from '../layout/useRefreshControl';
import { Divider } from './Divider';
import { ListCell } from './ListCell';

export interface AppListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh'
> {
  separator?: keyof typeof SEPARATORS;
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
}

function Gap() {
  const { tw } = useTheme();
  return <View style={tw`h-3`} />;
}

const SEPARATORS = { divider: Divider, gap: Gap, none: undefined };

/** A virtualized list with the screen's padding. It recycles rows, so keep no state in them. */
export function AppList<Item>({
  separator = 'divider',
  onRefresh,
  ...listProps
}: AppListProps<Item>) {
  const { tw } = useTheme();
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={SEPARATORS[separator]}
      ListEmptyComponentStyle={tw`grow`}
      contentContainerStyle={tw`grow px-5 pb-11`}
      {...listProps}
    />
  );
}
