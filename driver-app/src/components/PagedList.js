import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../theme/layout';
import NextPageFooter from './NextPageFooter';

/**
 * A virtualised view of `list`, a `useApiListQuery` result, with pull to refresh. It fills a
 * ScreenLayout that has `isScrollable={false}`. `placeholder` shows while there is no item.
 */
export default function PagedList({ list, header, placeholder, ...flatListProps }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        data={list.items}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {/* Adds a trailing gap only if `header` renders something. */}
            <View />
          </View>
        }
        ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
        ListFooterComponent={<NextPageFooter list={list} />}
        onEndReached={list.nextPageError ? undefined : list.loadNextPage}
        contentContainerStyle={styles.content}
        {...usePullToRefresh()}
        {...flatListProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -spacing.gutter },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingTop: spacing.xxs },
  placeholder: { flexGrow: 1 },
});
