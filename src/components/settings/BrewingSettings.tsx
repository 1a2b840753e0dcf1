import Scale from 'lucide-react-native/icons/scale';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TEMP_UNITS, type TempUnit, WEIGHT_UNITS, type WeightUnit } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { changeSettings } from '../../store/settingsSlice';
import { StepSoundSheet } from '../timer/StepSoundSheet';
import { ActionRow } from './ActionRow';
import { SegmentedControl } from './SegmentedControl';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function BrewingSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { weightUnit, tempUnit, stepSound } = useAppSelector(state => state.settings);
  const [isSoundSheetOpen, setIsSoundSheetOpen] = useState(false);

  function describeUnit(unit: WeightUnit | TempUnit) {
    return { label: t(`settings.units.${unit}`), symbol: t(`common.units.${unit}`) };
  }

  return (
    <>
      <SettingsGroup title={t('settings.sections.brewing')}>
        <SettingsRow icon={Scale} label={t('settings.units.weight')} hasWideControl>
          <SegmentedControl
            label={t('settings.units.weight')}
            segments={WEIGHT_UNITS.map(value => ({ value, ...describeUnit(value) }))}
            selectedValue={weightUnit}
            onSelect={value => dispatch(changeSettings({ weightUnit: value }))}
          />
        </SettingsRow>
        <SettingsRow icon={Thermometer} label={t('common.fields.temp')} hasWideControl>
          <SegmentedControl
            label={t('common.fields.temp')}
            segments={TEMP_UNITS.map(value => ({ value, ...describeUnit(value) }))}
            selectedValue={tempUnit}
            onSelect={value => dispatch(changeSettings({ tempUnit: value }))}
          />
        </SettingsRow>
        <ActionRow
          icon={Volume2}
          label={t('timer.sound.title')}
          value={t(`timer.sound.${stepSound}.name`)}
          onPress={() => setIsSoundSheetOpen(true)}
        />
      </SettingsGroup>
      {isSoundSheetOpen && <StepSoundSheet onClose={() => setIsSoundSheetOpen(false)} />}
    </>
  );
}
