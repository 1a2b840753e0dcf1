import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ignoreFailure } from '../../services/asyncCalls';
import { useServices } from '../../services/ServicesContext';
import { BrewerArtwork } from '../artwork/BrewerArtwork';
import { useAnnouncement } from './announcements';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';

interface FailureScreenProps {
  failure: 'crash' | 'launchError';
  onRetry(): void;
}

/** Replaces the navigator, so it also hides the splash screen. */
export function FailureScreen({ failure, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  const { splashScreen } = useServices();
  const title = t(`common.${failure}.title`);
  useAnnouncement(title);

  useEffect(() => {
    void ignoreFailure(() => splashScreen.hideSplash());
  }, [splashScreen]);

  return (
    <Screen>
      <ScreenBody>
        <View style={styles.content}>
          <EmptyState
            renderArtwork={size => <BrewerArtwork brewerId="cone" size={size} fillLevel={0} />}
            title={title}
            body={t(`common.${failure}.body`)}
            action={{ label: t('common.retry'), onPress: onRetry }}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
