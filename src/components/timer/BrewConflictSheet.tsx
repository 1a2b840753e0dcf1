import { useTranslation } from 'react-i18next';

import { isBrewInProgress } from '../../domain/activeBrew';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import type { BrewConflict } from '../../hooks/useStartBrew';
import { ConfirmSheet } from '../ui/ConfirmSheet';

const TEXT_KEYS = {
  inProgress: {
    title: 'timer.replace.runningTitle',
    body: 'timer.replace.runningBody',
    log: 'timer.replace.stopAndLog',
  },
  unlogged: {
    title: 'timer.stop.title',
    body: 'timer.replace.unloggedBody',
    log: 'timer.stop.log',
  },
} as const;

export function BrewConflictSheet({ conflict }: { conflict: BrewConflict }) {
  const { t } = useTranslation();
  const handleReplace = useDoubleTapGuard(conflict.replaceCurrentBrew, { isMountedByTap: true });
  const { brew, recipe } = conflict.currentBrew;
  const keys = isBrewInProgress(brew) ? TEXT_KEYS.inProgress : TEXT_KEYS.unlogged;
  return (
    <ConfirmSheet
      title={t(keys.title)}
      body={t(keys.body, { recipe: t(`recipes.${recipe.id}.name`) })}
      actions={[
        { label: t(keys.log), onPress: conflict.logCurrentBrew },
        { label: t('common.cancel'), variant: 'secondary', onPress: conflict.cancelRequest },
        {
          label: t('timer.replace.discardAndStart'),
          variant: 'dangerText',
          onPress: handleReplace,
        },
      ]}
      onClose={conflict.cancelRequest}
    />
  );
}
