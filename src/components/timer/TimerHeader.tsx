import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Speech from 'lucide-react-native/icons/speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/storeHooks';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StepSoundSheet } from './StepSoundSheet';

const SOUND_ICONS = { chime: Volume2, voice: Speech, off: VolumeX };

export function TimerHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stepSound = useAppSelector(state => state.settings.stepSound);
  const [isSoundSheetOpen, setIsSoundSheetOpen] = useState(false);
  const minimizeAction = {
    icon: ChevronDown,
    label: t('timer.controls.minimize'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
  };
  const soundAction = {
    icon: SOUND_ICONS[stepSound],
    label: t('timer.sound.control', { sound: t(`timer.sound.${stepSound}.name`) }),
    onPress: () => setIsSoundSheetOpen(true),
  };
  return (
    <>
      <ScreenHeader title={title} back={minimizeAction} actions={[soundAction]} />
      {isSoundSheetOpen && <StepSoundSheet onClose={() => setIsSoundSheetOpen(false)} />}
    </>
  );
}
