import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../../hooks/storeHooks';
import type { BrewFormMode } from '../../../hooks/useBrewForm';
import type { LeaveGuard } from '../../../hooks/useLeaveGuard';
import { discardBrew } from '../../../store/timer/timerSlice';
import type { ButtonProps } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface LeaveSheetProps {
  mode: BrewFormMode;
  isDirty: boolean;
  leaveGuard: LeaveGuard;
}

export function LeaveSheet({ mode, isDirty, leaveGuard }: LeaveSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isTimedBrew = mode === 'timer';
  const keepForLaterAction: ButtonProps = {
    label: t('logBrew.leave.timer.keep'),
    variant: 'secondary',
    onPress: () => leaveGuard.leaveToTab({ screen: 'Home' }),
  };

  function discardAndLeave(): void {
    if (isTimedBrew) {
      dispatch(discardBrew());
    }
    leaveGuard.confirmLeave();
  }

  return (
    <ConfirmSheet
      title={t(`logBrew.leave.${mode}.title`)}
      body={
        isTimedBrew && isDirty
          ? t('logBrew.leave.timer.editedBody')
          : t(`logBrew.leave.${mode}.body`)
      }
      actions={[
        { label: t('logBrew.leave.keepEditing'), onPress: leaveGuard.cancelLeave },
        ...(isTimedBrew ? [keepForLaterAction] : []),
        {
          label: t(`logBrew.leave.${mode}.discard`),
          variant: 'dangerText',
          onPress: discardAndLeave,
        },
      ]}
      onClose={leaveGuard.cancelLeave}
    />
  );
}
