import { useTranslation } from 'react-i18next';

import { STEP_SOUNDS } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { changeSettings } from '../../store/settingsSlice';
import { OptionSheet } from '../ui/OptionSheet';

export function StepSoundSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedSound = useAppSelector(state => state.settings.stepSound);
  return (
    <OptionSheet
      title={t('timer.sound.title')}
      options={STEP_SOUNDS.map(sound => ({
        value: sound,
        label: t(`timer.sound.${sound}.name`),
        description: t(`timer.sound.${sound}.description`),
      }))}
      selectedValue={selectedSound}
      onSelect={stepSound => dispatch(changeSettings({ stepSound }))}
      onClose={onClose}
    />
  );
}
