import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { Button } from '../buttons/Button';
import { AppList, type AppListProps } from './AppList';

interface PagedQuery<Item> {
  currentData?: { pages: { items: Item[] }[] };
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

interface PagedListProps<Item> extends Omit<AppListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
}

/** The items of an infinite query. The next page loads as the end comes into view. */
export function PagedList<Item>({ query, ...listProps }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  const footer = query.isFetchingNextPage ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primaryText}
      style={tw`min-h-control`}
    />
  ) : (
    <Button
      variant="text"
      label={t('common.showMore')}
      onPress={query.fetchNextPage}
    />
  );

  return (
    <AppList
      data={items}
      onRefresh={query.refetch}
      onEndReached={handleEndReached}
      ListFooterComponent={query.hasNextPage ? footer : null}
      {...listProps}
    />
  );
}
