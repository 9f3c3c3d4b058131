import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Phone from 'lucide-react-native/icons/phone';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { reportStolenPhone } from '../../api/recovery';
import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeader from '../../components/SectionHeader';
import StatusHero from '../../components/StatusHero';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDevice } from '../../hooks/useDevice';

function ReportResult({ onDone }) {
  useAnnouncement('Conta protegida');
  return (
    <ScreenLayout leading="close" footer={<Button label="Continuar" onPress={onDone} />}>
      <StatusHero
        icon={ShieldCheck}
        tone="success"
        title="Conta protegida"
        description="O outro celular perdeu o acesso, e seus cartões estão bloqueados."
      />
      <SectionHeader title="O que fazer agora" variant="label" />
      <ListPanel>
        <ListItem icon={Phone} title="Bloqueie o chip" subtitle="Ligue para a sua operadora" />
        <ListItem
          icon={KeyRound}
          title="Troque sua senha"
          subtitle="Entre na conta e abra o Perfil"
        />
        <ListItem
          icon={FileText}
          title="Faça o boletim de ocorrência"
          subtitle="Na delegacia ou pela internet"
        />
      </ListPanel>
    </ScreenLayout>
  );
}

export default function StolenPhoneScreen({ navigation }) {
  const { haptics } = useDevice();
  const report = useApiMutation({
    request: reportStolenPhone,
    onSuccess() {
      haptics.playSuccess();
    },
  });

  if (report.isSuccess) {
    return <ReportResult onDone={navigation.goBack} />;
  }

  const footer = (
    <>
      {report.error && <AlertBanner tone="danger" message={report.error.title} />}
      <Button
        icon={ShieldCheck}
        label="Proteger minha conta"
        isLoading={report.isPending}
        onPress={report.mutate}
      />
    </>
  );
  return (
    <ScreenLayout footer={footer}>
      <PageHeading
        title="Perdeu o celular?"
        description="Proteja sua conta agora, sem precisar da senha. Seu saldo continua com você."
      />
      <ListPanel>
        <ListItem
          icon={Smartphone}
          tone="accent"
          title="O outro celular sai da conta"
          subtitle="Para entrar de novo, só com a senha"
        />
        <ListItem
          icon={CreditCard}
          tone="accent"
          title="Os cartões são bloqueados"
          subtitle="Você desbloqueia quando quiser"
        />
        <ListItem
          icon={QrCode}
          tone="accent"
          title="O código para abastecer é cancelado"
          subtitle="O valor reservado volta para o saldo"
        />
      </ListPanel>
    </ScreenLayout>
  );
}
