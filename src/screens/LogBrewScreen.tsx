import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { BrewerArtwork } from '../components/artwork/BrewerArtwork';
import { BrewForm } from '../components/journal/form/BrewForm';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenBody } from '../components/ui/ScreenBody';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useInitialDraft } from '../hooks/useInitialDraft';
import type { StackScreenProps } from '../navigation/routes';

export function LogBrewScreen({ navigation, route: { params } }: StackScreenProps<'LogBrew'>) {
  const { t } = useTranslation();
  const { initialDraft, timedBrew } = useInitialDraft(params);
  return (
    <Screen>
      <ScreenHeader
        title={t(params.mode === 'edit' ? 'logBrew.editTitle' : 'logBrew.title')}
        back={{ icon: X, label: t('common.close') }}
      />
      {initialDraft === null ? (
        <ScreenBody>
          <EmptyState
            renderArtwork={size => <BrewerArtwork brewerId="cone" size={size} fillLevel={0} />}
            title={t('logBrew.missing.title')}
            body={t('logBrew.missing.body')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        </ScreenBody>
      ) : (
        <BrewForm mode={params.mode} initialDraft={initialDraft} timedBrew={timedBrew} />
      )}
    </Screen>
  );
}
