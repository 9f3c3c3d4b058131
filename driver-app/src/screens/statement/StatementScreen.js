import Download from 'lucide-react-native/icons/download';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import IconButton from '../../components/IconButton';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenLayout from '../../components/ScreenLayout';
import SegmentedControl from '../../components/SegmentedControl';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import SearchControls from './SearchControls';
import StatementList from './StatementList';
import StatementPlaceholder from './StatementPlaceholder';
import { useStatement } from './useStatement';

const EMPTY_SEARCH = { text: '', period: null };
const FILTER_OPTIONS = [
  { value: 'all', label: 'Tudo' },
  { value: 'in', label: 'Entradas' },
  { value: 'out', label: 'Saídas' },
  { value: 'cashback', label: 'Cashback' },
];

export default function StatementScreen({ navigation }) {
  const [filter, setFilter] = useState('all');
  // Null while the search controls are closed.
  const [search, setSearch] = useState(null);
  const { text, period } = search ?? EMPTY_SEARCH;
  const query = useSearchQuery(text);
  const statement = useStatement({ filter, query, period });

  function resetCriteria() {
    setSearch(null);
    setFilter('all');
  }

  const headerButtons = (
    <>
      <IconButton
        icon={search ? X : Search}
        label={search ? 'Fechar busca' : 'Buscar'}
        onPress={() => setSearch(search ? null : EMPTY_SEARCH)}
      />
      <IconButton
        icon={Download}
        label="Exportar extrato"
        onPress={() => navigation.navigate('StatementExport', { period })}
      />
    </>
  );
  const controls = (
    <>
      <ReadOnlyBanner updatedAt={statement.updatedAt} />
      {search && <SearchControls search={search} onChange={setSearch} />}
      <SegmentedControl
        label="Tipo de movimentação"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const placeholder = (
    <StatementPlaceholder
      statement={statement}
      filter={filter}
      isSearching={Boolean(query || period)}
      onReset={resetCriteria}
    />
  );

  return (
    <ScreenLayout title="Extrato" headerRight={headerButtons} isScrollable={false}>
      <StatementList
        // The key scrolls the list back to its header, where the search field is.
        key={search ? 'search' : 'browse'}
        statement={statement}
        header={controls}
        placeholder={placeholder}
      />
    </ScreenLayout>
  );
}
