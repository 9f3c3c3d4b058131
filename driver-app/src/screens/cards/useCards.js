import { listCards } from '../../api/cards';
import { useApiQuery } from '../../hooks/useApiQuery';

function selectOverview({ items, authorisations }) {
  return {
    virtualCard: items.find(({ kind }) => kind === 'virtual'),
    physicalCard: items.find(({ kind }) => kind === 'physical'),
    authorisations,
  };
}

/** Loads `{virtualCard, physicalCard, authorisations}`. A card that does not exist is undefined. */
export function useCards() {
  return useApiQuery({
    queryKey: ['cards'],
    request: listCards,
    select: selectOverview,
    isStoredOffline: true,
  });
}
