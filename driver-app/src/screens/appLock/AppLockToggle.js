import { useQuery } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';

import ToggleRow from '../../components/ToggleRow';
import { useDevice } from '../../hooks/useDevice';
import { usePreference } from '../../hooks/usePreference';

export default function AppLockToggle() {
  const { screenLock } = useDevice();
  const [isEnabled, setIsEnabled] = usePreference('isAppLockEnabled');
  const { data: hasScreenLock = true } = useQuery({
    queryKey: ['screenLock'],
    queryFn: () => screenLock.isEnrolled(),
  });

  async function changePreference(shouldEnable) {
    // Whoever finds the app open must not be able to keep it open.
    if (shouldEnable || (await screenLock.authenticate('Confirme para desligar o bloqueio'))) {
      setIsEnabled(shouldEnable);
    }
  }

  return (
    <ToggleRow
      icon={ScanFace}
      title="Bloqueio do app"
      subtitle={
        hasScreenLock
          ? 'Pede o desbloqueio do celular ao abrir'
          : 'Para usar, ative o bloqueio de tela do celular'
      }
      value={isEnabled && hasScreenLock}
      isDisabled={!hasScreenLock}
      onChange={changePreference}
    />
  );
}
