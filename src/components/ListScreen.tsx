import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { ScreenFooter, ScreenFrame } from './ScreenFrame';

interface ListScreenProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'getItemType' | 'onEndReached'
> {
  renderItem: (item: Item) => ReactElement;
  header: ReactNode;
  footer?: ReactNode;
  /** Scrolls above the items: banners and labels. */
  listHeader?: ReactNode;
  /** Scrolls below the items: a spinner or an error for the next page. */
  listFooter?: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** `Screen` for a virtualized list with pull to refresh. */
export function ListScreen<Item>({
  renderItem,
  header,
  footer,
  listHeader,
  listFooter,
  isRefreshing,
  onRefresh,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const footerBar = footer ? <ScreenFooter>{footer}</ScreenFooter> : null;
  return (
    <ScreenFrame>
      {!isShort && header}
      <FlashList
        {...listProps}
        renderItem={({ item }) => (
          <View style={styles.item}>{renderItem(item)}</View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.graphic.accent}
            colors={[colors.graphic.accent]}
            progressBackgroundColor={colors.card}
          />
        }
        ListHeaderComponent={
          <>
            {isShort && header}
            <View style={styles.section}>{listHeader}</View>
          </>
        }
        ListFooterComponent={
          <>
            <View style={styles.section}>{listFooter}</View>
            {isShort && footerBar}
          </>
        }
      />
      {!isShort && footerBar}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  section: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
