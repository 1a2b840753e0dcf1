import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet, type SheetProps } from '../ui/Sheet';

/** `body` is selectable, so that an address or a link in it can be copied. */
export function NoticeSheet({
  body,
  children,
  ...sheetProps
}: PropsWithChildren<SheetProps & { body: string }>) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <AppText selectable color="onSurfaceVariant" style={styles.body}>
        {body}
      </AppText>
      <Button label={t('settings.dismiss')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { marginBottom: SPACING.sm } });
