import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { shareUrl, supportEmail } from '../../../app.json';
import { buildMailUrl } from '../../domain/mailUrl';
import { useServices } from '../../services/ServicesContext';
import { ActionRow } from './ActionRow';
import { NoticeSheet } from './NoticeSheet';
import { SettingsGroup } from './SettingsGroup';

export function AboutSettings() {
  const { t } = useTranslation();
  const { deviceInfo, mailLink, shareSheet } = useServices();
  const [failedAction, setFailedAction] = useState<'report' | 'share' | null>(null);
  const appDetails = {
    version: deviceInfo.getAppVersion(),
    model: deviceInfo.getDeviceModel(),
    address: supportEmail,
    url: shareUrl,
  };

  function reportProblem() {
    const subject = t('settings.report.subject', appDetails);
    const mailUrl = buildMailUrl(supportEmail, subject, t('settings.report.body', appDetails));
    mailLink.openMailUrl(mailUrl).catch(() => setFailedAction('report'));
  }

  function shareApp() {
    const message = t('settings.share.message', appDetails);
    shareSheet.shareText(message).catch(() => setFailedAction('share'));
  }

  return (
    <>
      <SettingsGroup title={t('settings.sections.about', appDetails)}>
        <ActionRow icon={Mail} label={t('settings.report.title')} onPress={reportProblem} />
        <ActionRow icon={Share} label={t('settings.share.title')} onPress={shareApp} />
      </SettingsGroup>
      {failedAction !== null && (
        <NoticeSheet
          outcome="failure"
          title={t(`settings.${failedAction}.failed.title`)}
          body={t(`settings.${failedAction}.failed.body`, appDetails)}
          onClose={() => setFailedAction(null)}
        />
      )}
    </>
  );
}
