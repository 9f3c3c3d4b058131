import { StyleSheet, View } from 'react-native';

import PagedList from '../../components/PagedList';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import SearchField from '../../components/SearchField';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import LocationPlaceholder from './LocationPlaceholder';

function CardSeparator() {
  return <View style={styles.separator} />;
}

/**
 * The search field and the results of `search`, a `useLocationSearch` result, in every state.
 * `introduction` shows above the field and `filters` under it.
 */
export default function LocationList({
  search,
  introduction,
  filters,
  emptyTitle,
  permissionReason,
  renderLocation,
}) {
  const { refreshing, onRefresh } = usePullToRefresh();

  function refreshPositionAndData() {
    search.geolocation.updatePosition();
    return onRefresh();
  }

  return (
    <PagedList
      list={search.list}
      header={
        <>
          <ReadOnlyBanner updatedAt={search.list.updatedAt} />
          {introduction}
          <SearchField
            placeholder="Cidade ou rodovia"
            value={search.searchText}
            onChangeText={search.setSearchText}
          />
          {filters}
        </>
      }
      placeholder={
        <LocationPlaceholder
          search={search}
          emptyTitle={emptyTitle}
          permissionReason={permissionReason}
        />
      }
      renderItem={({ item }) => renderLocation(item)}
      ItemSeparatorComponent={CardSeparator}
      refreshing={refreshing}
      onRefresh={refreshPositionAndData}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: 10 },
});
