import { listAtms } from '../../api/locations';
import RestrictionBanner from '../../components/RestrictionBanner';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeader from '../../components/SectionHeader';
import { usePaymentRestriction } from '../../hooks/usePaymentRestriction';
import PhysicalCardButton from '../cards/PhysicalCardButton';
import { useCards } from '../cards/useCards';
import LocationList from '../locations/LocationList';
import { useLocationSearch } from '../locations/useLocationSearch';
import AtmCard from './AtmCard';
import CardRequirement from './CardRequirement';
import WithdrawIntroduction from './WithdrawIntroduction';

export default function WithdrawScreen() {
  const search = useLocationSearch({ kind: 'atms', request: listAtms });
  const restriction = usePaymentRestriction();
  const cards = useCards().data;
  const card = cards?.physicalCard;
  const hasCardAction = cards && (!card || card.status === 'inactive');

  const introduction = (
    <>
      <RestrictionBanner restriction={restriction} />
      <WithdrawIntroduction />
      {cards && <CardRequirement card={card} />}
      <SectionHeader title="Caixas 24 horas" />
    </>
  );

  return (
    <ScreenLayout
      title="Sacar"
      isScrollable={false}
      footer={hasCardAction && <PhysicalCardButton card={card} />}
    >
      <LocationList
        search={search}
        introduction={introduction}
        emptyTitle="Nenhum caixa encontrado"
        permissionReason="Com ela, você vê os caixas mais perto."
        renderLocation={(atm) => <AtmCard atm={atm} />}
      />
    </ScreenLayout>
  );
}
