import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ignoreFailure } from '../../services/asyncCalls';
import { useServices } from '../../services/ServicesContext';
import { BrewerArtwork } from '../artwork/BrewerArtwork';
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

  useEffect(() => {
    void ignoreFailure(() => splashScreen.hideSplash());
  }, [splashScreen]);

  return (
    <Screen>
      <ScreenBody>
        <View style={styles.content}>
          <EmptyState
            artwork={<BrewerArtwork brewerId="cone" size={160} fillLevel={0} />}
            title={t(`common.${failure}.title`)}
            body={t(`common.${failure}.body`)}
            action={{ label: t('common.retry'), onPress: onRetry }}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
