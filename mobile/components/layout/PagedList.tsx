import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyLine, QueryPlaceholder } from '@/components/shared/QueryState';
import { Button } from '@/components/ui/button';
import { useScreenQuery, type ScreenQuery } from '@/hooks/useScreenQuery';
import { usePageScrollProps } from './Page';

interface PagedListProps<Item> {
  /** The result of a `pagedQuery` endpoint's hook. */
  query: ScreenQuery<{ pages: { items: Item[] }[] }> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  empty: string;
  /** Scrolls with the list, and stays while it loads. */
  header?: ReactNode;
}

/** Fills a `<Screen scroll={false}>`, and loads the next page as its end comes near. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: PagedListProps<Item>) {
  const { currentData, error, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } =
    useScreenQuery(query);
  const items = currentData?.pages.flatMap((page) => page.items) ?? [];

  return (
    <FlatList
      {...usePageScrollProps()}
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      initialNumToRender={15}
      onEndReachedThreshold={1}
      onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
      ListHeaderComponent={header ? <View className="gap-3">{header}</View> : null}
      ListEmptyComponent={
        <View>
          {currentData ? <EmptyLine>{empty}</EmptyLine> : <QueryPlaceholder query={query} />}
        </View>
      }
      ListFooterComponent={
        hasNextPage ? (
          <Button
            label="Show more"
            variant="link"
            needsNetwork
            isLoading={isFetchingNextPage}
            onPress={fetchNextPage}
          />
        ) : null
      }
    />
  );
}
