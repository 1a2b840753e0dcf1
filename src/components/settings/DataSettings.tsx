import { useIsFocused } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useServices } from '../../services/ServicesContext';
import { setTaskResult } from '../../store/journal/journalSlice';
import { backUpJournal, restoreJournal } from '../../store/journal/journalTaskThunks';
import { changeSettings } from '../../store/settingsSlice';
import { ActionRow } from './ActionRow';
import { DeleteAllSheet } from './DeleteAllSheet';
import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SwitchRow';
import { TaskResultSheet } from './TaskResultSheet';

export function DataSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { analyticsSink } = useServices();
  const isFocused = useIsFocused();
  const analyticsEnabled = useAppSelector(state => state.settings.analyticsEnabled);
  const activeTask = useAppSelector(state => state.journal.activeTask);
  const taskResult = useAppSelector(state => state.journal.taskResult);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  function closeSheet() {
    setIsDeleteSheetOpen(false);
    dispatch(setTaskResult(null));
  }

  return (
    <>
      <SettingsGroup title={t('settings.sections.data')}>
        <ActionRow
          icon={Upload}
          label={t('settings.backup')}
          isBusy={activeTask === 'backup'}
          onPress={() => void dispatch(backUpJournal())}
        />
        <ActionRow
          icon={Download}
          label={t('settings.restore')}
          isBusy={activeTask === 'restore'}
          onPress={() => void dispatch(restoreJournal())}
        />
        <SwitchRow
          icon={ChartNoAxesColumn}
          label={t('settings.analytics.title')}
          description={t(`settings.analytics.${analyticsSink ? 'withSink' : 'withoutSink'}`)}
          isOn={analyticsEnabled}
          onChange={isOn => dispatch(changeSettings({ analyticsEnabled: isOn }))}
        />
        <ActionRow
          icon={Trash}
          label={t('settings.deleteAll.title')}
          isDestructive
          isBusy={activeTask === 'deleteAll'}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </SettingsGroup>
      {isDeleteSheetOpen && <DeleteAllSheet onClose={closeSheet} />}
      {!isDeleteSheetOpen && isFocused && taskResult !== null && (
        <TaskResultSheet result={taskResult} onClose={closeSheet} />
      )}
    </>
  );
}
