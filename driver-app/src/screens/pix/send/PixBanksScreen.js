import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { listBanks } from '../../../api/pixTransfers';
import EmptyState from '../../../components/EmptyState';
import ListItem from '../../../components/ListItem';
import PagedList from '../../../components/PagedList';
import PanelRow from '../../../components/PanelRow';
import QueryFallback from '../../../components/QueryFallback';
import ScreenLayout from '../../../components/ScreenLayout';
import SearchField from '../../../components/SearchField';
import { useApiListQuery } from '../../../hooks/useApiQuery';
import { normaliseSearchText } from '../../../utils/text';

export default function PixBanksScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const list = useApiListQuery({ queryKey: ['banks'], request: listBanks, staleTime: 'static' });
  const searchText = normaliseSearchText(query);
  const banks = list.items?.filter(({ code, name }) =>
    normaliseSearchText(`${code ?? ''} ${name}`).includes(searchText),
  );

  function renderBank({ item: bank, index }) {
    return (
      <PanelRow isFirst={index === 0} isLast={index === banks.length - 1}>
        <ListItem
          title={bank.name}
          subtitle={bank.code && `Banco ${bank.code}`}
          onPress={() => navigation.popTo('PixBankAccount', { bank })}
        />
      </PanelRow>
    );
  }

  const emptyState = (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="Nenhum banco encontrado"
      description="Tente só uma parte do nome, ou o número do banco."
    />
  );

  return (
    <ScreenLayout title="Qual é o banco?" isScrollable={false}>
      <PagedList
        list={{ ...list, items: banks }}
        header={<SearchField value={query} onChangeText={setQuery} placeholder="Nome ou número" />}
        placeholder={banks ? emptyState : <QueryFallback query={list} />}
        keyExtractor={(bank) => bank.ispb}
        renderItem={renderBank}
      />
    </ScreenLayout>
  );
}
