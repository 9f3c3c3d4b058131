import OptionCards from '../../components/OptionCards';
import { formatCentsPerLitre, getDieselPrice } from './pricing';

/** With a `station`, each diesel shows its price there. */
export default function FuelTypeOptions({ station, value, onChange }) {
  const describeDiesel = (fuelType) =>
    station ? formatCentsPerLitre(getDieselPrice(station, fuelType).cents) : 'Diesel';
  const options = [
    { value: 'diesel_s10', label: 'S10', description: describeDiesel('diesel_s10') },
    { value: 'diesel_s500', label: 'S500', description: describeDiesel('diesel_s500') },
    { value: 'other', label: 'Outro', description: 'Ex.: Arla' },
  ];
  return <OptionCards label="Combustível" options={options} value={value} onChange={onChange} />;
}
