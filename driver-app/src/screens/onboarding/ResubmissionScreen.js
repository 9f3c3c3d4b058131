import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import { useProfile } from '../../hooks/useProfile';
import ResubmissionForm from './ResubmissionForm';

export default function ResubmissionScreen() {
  const profile = useProfile();

  if (profile.data) {
    return <ResubmissionForm profile={profile.data} />;
  }
  return (
    <ScreenLayout>
      <QueryFallback query={profile} />
    </ScreenLayout>
  );
}
