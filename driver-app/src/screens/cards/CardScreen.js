import CreditCard from 'lucide-react-native/icons/credit-card';

import EmptyState from '../../components/EmptyState';
import ListSkeleton from '../../components/ListSkeleton';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import RestrictionBanner from '../../components/RestrictionBanner';
import ScreenLayout from '../../components/ScreenLayout';
import SegmentedControl from '../../components/SegmentedControl';
import Skeleton from '../../components/Skeleton';
import { usePaymentRestriction } from '../../hooks/usePaymentRestriction';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { radii, sizes } from '../../theme/layout';
import CardActivity from './CardActivity';
import CardAlerts from './CardAlerts';
import { CARD_KIND_LABELS } from './cardKinds';
import { isActivated } from './cardStatus';
import PhysicalCard from './PhysicalCard';
import PhysicalCardButton from './PhysicalCardButton';
import PhysicalCardSummary from './PhysicalCardSummary';
import { useCards } from './useCards';
import VirtualCard from './VirtualCard';

const TITLE = 'Cartão';
const KIND_OPTIONS = Object.entries(CARD_KIND_LABELS).map(([value, label]) => ({ value, label }));

function CardSkeleton() {
  return (
    <ListSkeleton>
      <Skeleton height={sizes.touchTarget} radius={radii.button} />
      <Skeleton height={216} radius={radii.heroPanel} />
    </ListSkeleton>
  );
}

/** The parameter `kind` selects a tab. Without it, `cardId` selects the tab of that card. */
export default function CardScreen({ navigation, route: { params } }) {
  const cards = useCards();
  const restriction = usePaymentRestriction();
  const pullToRefresh = usePullToRefresh();

  if (!cards.data) {
    return (
      <ScreenLayout title={TITLE}>
        <QueryFallback query={cards} skeleton={<CardSkeleton />} />
      </ScreenLayout>
    );
  }

  const { virtualCard, physicalCard, authorisations } = cards.data;
  if (!virtualCard) {
    return (
      <ScreenLayout title={TITLE} {...pullToRefresh}>
        <EmptyState
          icon={CreditCard}
          title="Seu cartão vem com a conta"
          description="Ele é grátis e aparece aqui assim que seu cadastro for aprovado."
          actionLabel="Ver meu cadastro"
          onActionPress={() => navigation.navigate('AccountStatus')}
        />
      </ScreenLayout>
    );
  }

  const linkedCard =
    physicalCard && physicalCard.id === params?.cardId ? physicalCard : virtualCard;
  const selectedKind = params?.kind ?? linkedCard.kind;
  const selectKind = (kind) => navigation.setParams({ kind });
  const isVirtual = selectedKind === 'virtual';
  const needsPhysicalCard = !physicalCard || !isActivated(physicalCard);

  return (
    <ScreenLayout
      title={TITLE}
      footer={!isVirtual && needsPhysicalCard && <PhysicalCardButton card={physicalCard} />}
      {...pullToRefresh}
    >
      <ReadOnlyBanner updatedAt={cards.updatedAt} />
      <RestrictionBanner restriction={restriction} />
      <CardAlerts authorisations={authorisations} />
      <SegmentedControl
        label="Tipo de cartão"
        options={KIND_OPTIONS}
        value={selectedKind}
        onChange={selectKind}
      />
      {isVirtual ? (
        <VirtualCard key={virtualCard.id} card={virtualCard} />
      ) : (
        <PhysicalCard card={physicalCard} holderName={virtualCard.holderName} />
      )}
      {isVirtual && needsPhysicalCard && (
        <PhysicalCardSummary card={physicalCard} onPress={() => selectKind('physical')} />
      )}
      <CardActivity authorisations={authorisations} />
    </ScreenLayout>
  );
}
