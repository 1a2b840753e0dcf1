import { useTranslation } from 'react-i18next';

import { getBrewResult } from '../../domain/brewProgress';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration } from '../../i18n/formatters';
import type { CurrentBrew } from '../../store/timer/timerSelectors';
import { discardBrew } from '../../store/timer/timerSlice';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface StopBrewSheetProps {
  stoppedBrew: CurrentBrew;
  onLog(): void;
  onKeepBrewing(): void;
}

export function StopBrewSheet({ stoppedBrew, onLog, onKeepBrewing }: StopBrewSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dispatch = useAppDispatch();
  const handleDiscard = useDoubleTapGuard(() => dispatch(discardBrew()), { isMountedByTap: true });
  const { brewedSec, pouredG } = getBrewResult(stoppedBrew.brew, stoppedBrew.recipe);
  return (
    <ConfirmSheet
      title={t('timer.stop.title')}
      body={t('timer.stop.body', {
        time: formatDuration(brewedSec),
        weight: formatters.formatWeight(pouredG),
      })}
      actions={[
        { label: t('timer.stop.log'), onPress: onLog },
        { label: t('timer.stop.keep'), variant: 'secondary', onPress: onKeepBrewing },
        { label: t('timer.stop.discard'), variant: 'dangerText', onPress: handleDiscard },
      ]}
      onClose={onKeepBrewing}
    />
  );
}
