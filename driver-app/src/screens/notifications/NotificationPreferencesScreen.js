import { saveNotificationPreferences } from '../../api/notifications';
import AlertBanner from '../../components/AlertBanner';
import AppText from '../../components/AppText';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenLayout from '../../components/ScreenLayout';
import ToggleRow from '../../components/ToggleRow';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useProfile } from '../../hooks/useProfile';
import { ACCOUNT_CATEGORY, OPTIONAL_CATEGORIES } from './categories';
import NotificationPrompt from './NotificationPrompt';

const TITLE = 'Avisos no celular';

export default function NotificationPreferencesScreen() {
  const profile = useProfile();
  const isReadOnly = useIsReadOnly();
  // The scope sends quick successive changes in order.
  const saving = useApiMutation({
    request: saveNotificationPreferences,
    refreshesData: true,
    scope: { id: 'notificationPreferences' },
  });

  if (!profile.data) {
    return (
      <ScreenLayout title={TITLE}>
        <QueryFallback query={profile} />
      </ScreenLayout>
    );
  }

  const { mutedCategories } = saving.isPending ? saving.variables : profile.data;

  function changeCategory(category, isEnabled) {
    const otherCategories = mutedCategories.filter((muted) => muted !== category);
    saving.mutate({
      mutedCategories: isEnabled ? otherCategories : [...otherCategories, category],
    });
  }

  const footer = saving.error && (
    <AlertBanner tone="danger" title="Não deu para salvar." message={saving.error.title} />
  );

  return (
    <ScreenLayout title={TITLE} footer={footer}>
      <ReadOnlyBanner updatedAt={profile.updatedAt} />
      <NotificationPrompt reason="Sem a permissão, eles só aparecem dentro do app." />
      <AppText color="textSecondary">
        Escolha o que faz o celular tocar. Todos os avisos continuam no sino do Início.
      </AppText>
      <ListPanel>
        {Object.entries(OPTIONAL_CATEGORIES).map(([category, rowProps]) => (
          <ToggleRow
            key={category}
            {...rowProps}
            value={!mutedCategories.includes(category)}
            isDisabled={isReadOnly}
            onChange={(isEnabled) => changeCategory(category, isEnabled)}
          />
        ))}
      </ListPanel>
      <ListPanel>
        <ListItem {...ACCOUNT_CATEGORY} />
      </ListPanel>
    </ScreenLayout>
  );
}
