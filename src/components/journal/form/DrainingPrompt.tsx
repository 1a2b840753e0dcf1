import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUninterrupted } from '../../../domain/drawdown';
import { useBrewFormContext, USER_EDIT } from '../../../hooks/useBrewForm';
import { useDrainingSec } from '../../../hooks/useDrainingSec';
import { useWakeLock } from '../../../hooks/useWakeLock';
import { formatDuration } from '../../../i18n/formatters';
import type { CurrentBrew } from '../../../store/timer/timerSelectors';
import { type ColorRole, ICON_SIZES, SPACING, TOUCH_TARGET } from '../../../theme';
import { useAnnouncement } from '../../ui/announcements';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const BANNERS = {
  prompt: { icon: Timer, container: 'secondaryContainer', content: 'onSecondaryContainer' },
  result: { icon: Check, container: 'tertiaryContainer', content: 'onTertiaryContainer' },
} satisfies Record<string, { icon: LucideIcon; container: ColorRole; content: ColorRole }>;

function Banner({ variant, totalSec }: { variant: keyof typeof BANNERS; totalSec: number }) {
  const { t } = useTranslation();
  const { icon, container, content } = BANNERS[variant];
  return (
    <Card shape="tile" color={container} style={styles.banner}>
      <Icon icon={icon} size={ICON_SIZES.small} color={content} />
      <AppText variant="secondaryStrong" color={content} style={styles.text}>
        {t(`logBrew.draining.${variant}`)}
      </AppText>
      <AppText variant="secondaryStrong" color={content} style={styles.time}>
        {formatDuration(totalSec)}
      </AppText>
    </Card>
  );
}

function MarkEndButton({ totalSec, onPress }: { totalSec: number; onPress(): void }) {
  const { t } = useTranslation();
  useWakeLock();
  return (
    <Touchable label={t('logBrew.draining.prompt')} onPress={onPress}>
      <Banner variant="prompt" totalSec={totalSec} />
    </Touchable>
  );
}

/** Lets the user mark the real end of a drawdown that outlasted the timer. */
export function DrainingPrompt({ timedBrew }: { timedBrew: CurrentBrew }) {
  const { t } = useTranslation();
  const { control, setValue } = useBrewFormContext();
  const timeInput = useWatch({ control, name: 'totalSec' });
  const drainingSec = useDrainingSec(timedBrew);
  const [markedSec, setMarkedSec] = useState<number | null>(null);
  const isResultShown = markedSec !== null && markedSec === timeInput;
  useAnnouncement(isResultShown ? t('logBrew.draining.result') : null);

  function markEnd(totalSec: number): void {
    setMarkedSec(totalSec);
    setValue('totalSec', totalSec, USER_EDIT);
    setValue('isTimeMeasured', isUninterrupted(timedBrew.brew), USER_EDIT);
  }

  if (isResultShown) {
    return (
      <View accessible role="status">
        <Banner variant="result" totalSec={markedSec} />
      </View>
    );
  }
  if (drainingSec === null || markedSec !== null) {
    return null;
  }
  return <MarkEndButton totalSec={drainingSec} onPress={() => markEnd(drainingSec)} />;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
