import DataTable from '../../components/DataTable';
import KeyValueList from '../../components/KeyValueList';
import Panel from '../../components/Panel';
import { formatStationCnpj } from '../../labels/fields';
import { formatDate } from '../../utils/dates';
import { formatCoordinate } from '../../utils/numbers';
import { formatCity, formatHighway } from '../../utils/text';
import ConnectionPanel from './ConnectionPanel';
import { OPEN_ORDER_COLUMNS } from './orderColumns';

export default function OverviewTab({ station }) {
  return (
    <>
      <div className="two-columns">
        <Panel title="Cadastro">
          <KeyValueList
            entries={{
              CNPJ: formatStationCnpj(station.cnpj),
              Endereço: station.address,
              Rodovia: formatHighway(station),
              Cidade: formatCity(station),
              Posição: `${formatCoordinate(station.lat)}; ${formatCoordinate(station.lng)}`,
              'Cadastrado em': formatDate(station.createdAt),
            }}
          />
        </Panel>
        <ConnectionPanel station={station} />
      </div>
      <Panel title="Pedidos abertos">
        {station.openOrders.length > 0 ? (
          <DataTable
            label="Pedidos abertos"
            columns={OPEN_ORDER_COLUMNS}
            rows={station.openOrders}
          />
        ) : (
          <p className="secondary-text">Ninguém está abastecendo neste posto agora.</p>
        )}
      </Panel>
    </>
  );
}
