import Landmark from 'lucide-react-native/icons/landmark';
import Share2 from 'lucide-react-native/icons/share-2';

import IconButton from '../../../components/IconButton';
import ListItem from '../../../components/ListItem';
import ListPanel from '../../../components/ListPanel';
import SectionHeader from '../../../components/SectionHeader';
import { useAccount } from '../../../hooks/useAccount';
import { useDevice } from '../../../hooks/useDevice';
import { useProfile } from '../../../hooks/useProfile';
import { maskCpf } from '../../../utils/masks';

/** The data that another bank asks for to send a PIX without a key. */
export default function AccountDetails() {
  const { sharing } = useDevice();
  const account = useAccount();
  const profile = useProfile().data;
  if (!account) return null;

  function shareDetails() {
    const lines = [
      account.name,
      profile && `CPF: ${maskCpf(profile.cpf)}`,
      'Instituição: Trecho',
      `Agência: ${account.branch}`,
      `Conta de pagamento: ${account.number}`,
    ];
    return sharing.shareText(lines.filter(Boolean).join('\n'));
  }

  return (
    <>
      <SectionHeader title="Receber sem chave" />
      <ListPanel>
        <ListItem
          icon={Landmark}
          overline={`Trecho · agência ${account.branch}`}
          title={`Conta ${account.number}`}
          trailing={
            <IconButton
              isFlush
              icon={Share2}
              label="Compartilhar agência e conta"
              onPress={shareDetails}
            />
          }
        />
      </ListPanel>
    </>
  );
}
