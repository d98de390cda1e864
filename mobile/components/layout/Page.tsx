import { createContext, useContext, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { COLORS, PAGE_WIDTH } from '@/constants/theme';

export const PageContext = createContext<{
  refetchAll?: () => Promise<unknown>;
  bottomInset: number;
}>({
  bottomInset: 0,
});

/** The gutters, width, keyboard handling and pull to refresh of whatever scrolls in a Screen. */
export function usePageScrollProps() {
  const { refetchAll, bottomInset } = useContext(PageContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await refetchAll?.();
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      width: '100%',
      maxWidth: PAGE_WIDTH,
      alignSelf: 'center',
      flexGrow: 1,
      gap: 12,
      padding: 16,
      paddingBottom: 24 + bottomInset,
    },
    // Always present: on Android, adding it later would remount the page and lose its state.
    refreshControl: (
      <RefreshControl
        enabled={!!refetchAll}
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={refetchAll ? COLORS.primary[600] : 'transparent'}
        colors={[COLORS.primary[600]]}
      />
    ),
  } satisfies ScrollViewProps;
}
