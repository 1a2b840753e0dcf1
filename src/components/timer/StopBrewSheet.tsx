import { useTranslation } from 'react-i18next';

import { getBrewResult } from '../../domain/brewProgress';
import { stopBrew } from '../../domain/brewTransitions';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration } from '../../i18n/formatters';
import { stopActiveBrew } from '../../store/timer/brewThunks';
import type { CurrentBrew } from '../../store/timer/timerSelectors';
import { discardBrew } from '../../store/timer/timerSlice';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface StopBrewSheetProps {
  currentBrew: CurrentBrew;
  /** The time of the tap on Stop. The timer keeps running behind the sheet, as the coffee does. */
  stoppedAtMs: number;
  onLog(): void;
  onClose(): void;
}

export function StopBrewSheet({
  currentBrew: { brew, recipe },
  stoppedAtMs,
  onLog,
  onClose,
}: StopBrewSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dispatch = useAppDispatch();
  const { brewedSec, pouredG } = getBrewResult(stopBrew(brew, recipe, stoppedAtMs), recipe);

  function stopAndLog() {
    onLog();
    dispatch(stopActiveBrew(stoppedAtMs));
  }

  return (
    <ConfirmSheet
      title={t('timer.stop.title')}
      body={t('timer.stop.body', {
        time: formatDuration(brewedSec),
        weight: formatters.formatWeight(pouredG),
      })}
      actions={[
        { label: t('timer.stop.log'), onPress: stopAndLog },
        { label: t('timer.stop.keep'), variant: 'secondary', onPress: onClose },
        {
          label: t('timer.stop.discard'),
          variant: 'dangerText',
          onPress: () => dispatch(discardBrew()),
        },
      ]}
      onClose={onClose}
    />
  );
}
