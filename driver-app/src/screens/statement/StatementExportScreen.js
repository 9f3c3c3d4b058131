import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import AlertBanner from '../../components/AlertBanner';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import OptionCards from '../../components/OptionCards';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeader from '../../components/SectionHeader';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useServerTime } from '../../hooks/useServerTime';
import { buildRecentPeriod, formatDateRange } from './periods';
import PeriodSheet from './PeriodSheet';
import { useStatementExport } from './useStatementExport';

const DEFAULT_DAY_COUNT = 30;
const FILE_ERROR_MESSAGE = 'Não deu para criar o arquivo. Veja se o celular tem espaço livre.';
const FILE_TYPE_OPTIONS = [
  { value: 'pdf', label: 'PDF', description: 'Para imprimir ou pedir um financiamento' },
  { value: 'csv', label: 'Planilha (CSV)', description: 'Para fazer suas contas no Excel' },
  { value: 'ofx', label: 'OFX', description: 'Para o sistema da contabilidade' },
];

export default function StatementExportScreen({ route }) {
  const serverTime = useServerTime();
  const isReadOnly = useIsReadOnly();
  const [period, setPeriod] = useState(
    route.params?.period ?? buildRecentPeriod(DEFAULT_DAY_COUNT, serverTime),
  );
  const [fileType, setFileType] = useState('pdf');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate, isPending, error } = useStatementExport();
  const dateRange = formatDateRange(period);

  const footer = (
    <>
      {error && !isReadOnly && (
        <AlertBanner tone="danger" message={error.title ?? FILE_ERROR_MESSAGE} />
      )}
      <Button
        icon={Share2}
        label="Gerar e enviar"
        isLoading={isPending}
        isDisabled={isReadOnly}
        onPress={() => mutate({ fileType, period })}
      />
    </>
  );

  return (
    <ScreenLayout title="Exportar extrato" footer={footer}>
      <ReadOnlyBanner message="Para gerar o arquivo, aguarde a conexão voltar." />
      <SectionHeader title="Período" />
      <ListPanel>
        <ListItem
          icon={CalendarDays}
          tone="accent"
          title={period.label}
          subtitle={period.label !== dateRange && dateRange}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListPanel>
      <SectionHeader title="Formato" />
      <OptionCards
        isVertical
        label="Formato"
        options={FILE_TYPE_OPTIONS}
        value={fileType}
        onChange={setFileType}
      />
      <AppText variant="detail">
        O arquivo traz o saldo inicial, todas as entradas e saídas do período e o saldo final.
      </AppText>
      {isSheetOpen && (
        <PeriodSheet period={period} onChange={setPeriod} onClose={() => setIsSheetOpen(false)} />
      )}
    </ScreenLayout>
  );
}
