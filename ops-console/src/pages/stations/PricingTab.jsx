import { History } from 'lucide-react';
import { object, string } from 'yup';

import { buildPriceHistoryQuery, changePricing } from '../../api/stations';
import DataTable from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import AmountField from '../../components/forms/AmountField';
import FormDialogButton from '../../components/forms/FormDialogButton';
import ReasonField from '../../components/forms/ReasonField';
import SelectField from '../../components/forms/SelectField';
import PagedResult from '../../components/PagedResult';
import Panel from '../../components/Panel';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatDateTime } from '../../utils/dates';
import { formatAmountInput } from '../../utils/numbers';
import { PRICING_COLUMNS } from './pricingColumns';
import { CASHBACK_RATE_OPTIONS, PRICE_NUMBER_FORMATS } from './stationForm';

const CHANGE_DESCRIPTION = 'Vale para os próximos pedidos. Os que já estão abertos não mudam.';

const priceSchema = string().trim().required('Informe o preço.');
const pricesSchema = object({ dieselS10Cents: priceSchema, dieselS500Cents: priceSchema });

const COLUMNS = [
  { header: 'Desde', renderCell: (change) => formatDateTime(change.createdAt) },
  { header: 'Alterado por', renderCell: (change) => change.staffName ?? 'Sistema do posto' },
  ...PRICING_COLUMNS,
];

export default function PricingTab({ station }) {
  const list = usePagedQuery(buildPriceHistoryQuery, { stationId: station.id });

  const actions = (
    <>
      <FormDialogButton
        button={{ label: 'Alterar cashback' }}
        title="Alterar cashback"
        description={CHANGE_DESCRIPTION}
        submitLabel="Salvar cashback"
        successMessage="Cashback salvo."
        form={{
          initialValues: { rate: String(station.cashbackCentsPerLitre), reason: '' },
          onSubmit: ({ rate, reason }) =>
            changePricing(station.id, { cashbackCentsPerLitre: Number(rate), reason }),
        }}
      >
        <SelectField name="rate" label="Cashback por litro" options={CASHBACK_RATE_OPTIONS} />
        <ReasonField isOptional />
      </FormDialogButton>
      <FormDialogButton
        button={{ label: 'Alterar preços', variant: 'primary' }}
        title="Alterar preços"
        description={CHANGE_DESCRIPTION}
        submitLabel="Salvar preços"
        successMessage="Preços salvos."
        form={{
          initialValues: {
            dieselS10Cents: formatAmountInput(station.dieselS10Cents),
            dieselS500Cents: formatAmountInput(station.dieselS500Cents),
            reason: '',
          },
          schema: pricesSchema,
          numberFormats: PRICE_NUMBER_FORMATS,
          onSubmit: (values) => changePricing(station.id, values),
        }}
      >
        <div className="field-row">
          <AmountField name="dieselS10Cents" label="Litro do S10" />
          <AmountField name="dieselS500Cents" label="Litro do S500" />
        </div>
        <ReasonField isOptional />
      </FormDialogButton>
    </>
  );

  return (
    <Panel title="Histórico" actions={actions}>
      <PagedResult
        list={list}
        emptyState={
          <EmptyState
            icon={History}
            title="Nenhum preço ainda"
            description="Informe o S10 e o S500 para o posto aparecer no aplicativo."
          />
        }
      >
        {(changes) => <DataTable label="Histórico de preços" columns={COLUMNS} rows={changes} />}
      </PagedResult>
    </Panel>
  );
}
