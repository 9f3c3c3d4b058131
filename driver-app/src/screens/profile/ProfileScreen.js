import UserRound from 'lucide-react-native/icons/user-round';

import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import ScreenLayout from '../../components/ScreenLayout';
import { useAccount } from '../../hooks/useAccount';
import SignOutButton from '../signIn/SignOutButton';

export default function ProfileScreen() {
  const account = useAccount();

  return (
    <ScreenLayout title="Perfil">
      {account && (
        <ListPanel>
          <ListItem
            icon={UserRound}
            tone="accent"
            title={account.name}
            subtitle={`Agência ${account.branch} · Conta ${account.number}`}
          />
        </ListPanel>
      )}
      <SignOutButton />
    </ScreenLayout>
  );
}
