import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { RefreshControl } from './RefreshControl';

type Refresh = () => Promise<unknown>;

interface ScrollPageProps {
  onRefresh?: Refresh;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

interface ListPageProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?: Refresh;
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlatList<Item>>;
}

/** Page padding, readable width, keyboard behaviour and pull-to-refresh for any scrolling view. */
export function usePageScrollProps(onRefresh?: Refresh): ScrollViewProps {
  const theme = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handlePull(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    // A keyboard can scroll a page that holds no control only if the page takes the focus.
    tabIndex: 0,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handlePull}
        tintColor={theme.progress}
        colors={[theme.progress]}
        progressBackgroundColor={theme.card}
      />
    ),
  };
}

export function ScrollPage({ onRefresh, children, ref }: ScrollPageProps): ReactElement {
  return (
    <ScrollView ref={ref} {...usePageScrollProps(onRefresh)}>
      <View style={styles.sections}>{children}</View>
    </ScrollView>
  );
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualised page of cards. */
export function ListPage<Item>({
  onRefresh,
  header,
  footer,
  ...listProps
}: ListPageProps<Item>): ReactElement {
  // The empty views make the gap appear only when the header or footer draws something.
  return (
    <FlatList
      {...usePageScrollProps(onRefresh)}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={
        <View style={styles.sections}>
          {header}
          <View />
        </View>
      }
      ListFooterComponent={
        <View style={styles.sections}>
          <View />
          {footer}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  sections: { flexGrow: 1, gap: SPACING.md },
  separator: { height: SPACING.md },
});
