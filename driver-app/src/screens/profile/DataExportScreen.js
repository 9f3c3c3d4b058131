import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { exportDriverData } from '../../api/profile';
import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDevice } from '../../hooks/useDevice';
import { usePinAction } from '../../hooks/usePinAction';
import { toCalendarDate } from '../../utils/dates';
import PinActionFooter from '../payment/PinActionFooter';

function ExportResult({ driverData }) {
  const device = useDevice();
  useAnnouncement('Arquivo pronto');
  const sharing = useMutation({
    mutationFn: () =>
      device.sharing.shareFile({
        fileName: `trecho-meus-dados-${toCalendarDate(driverData.exportedAt)}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(driverData, null, 2),
      }),
  });

  const footer = (
    <>
      {sharing.isError && (
        <AlertBanner
          tone="danger"
          message="Não deu para salvar. Confira o espaço livre no celular e tente de novo."
        />
      )}
      <Button
        icon={Share2}
        label="Salvar ou enviar"
        isLoading={sharing.isPending}
        onPress={sharing.mutate}
      />
    </>
  );

  return (
    <ScreenLayout leading="close" footer={footer}>
      <EmptyState
        icon={Check}
        tone="success"
        title="Arquivo pronto"
        description="Ele tem seu CPF e suas movimentações. Envie só a pessoas de confiança."
      />
    </ScreenLayout>
  );
}

export default function DataExportScreen() {
  const [driverData, setDriverData] = useState(null);
  const download = usePinAction({
    description: 'Para baixar seus dados',
    request: exportDriverData,
    onSuccess: setDriverData,
  });

  if (driverData) {
    return <ExportResult driverData={driverData} />;
  }
  return (
    <ScreenLayout
      footer={<PinActionFooter action={download} icon={Download} label="Gerar arquivo" />}
    >
      <PageHeading
        title="Baixar meus dados"
        description="Receba em um arquivo uma cópia dos dados da sua conta."
      />
      <ListPanel>
        <ListItem
          icon={UserRound}
          title="Cadastro"
          subtitle="Dados pessoais, contatos e endereço"
        />
        <ListItem
          icon={ReceiptText}
          title="Movimentações"
          subtitle="Tudo desde a abertura da conta"
        />
        <ListItem icon={Bell} title="Avisos" subtitle="Acessos à conta e notificações" />
      </ListPanel>
    </ScreenLayout>
  );
}
