import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/storeHooks';
import { IconButton } from '../ui/IconButton';
import { InlineMessage } from '../ui/InlineMessage';
import { TabHeader } from '../ui/TabHeader';

export function JournalHeader({ onLogBrew }: { onLogBrew(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadableCount = useAppSelector(state => state.journal.unreadableCount);
  return (
    <>
      <TabHeader title={t('journal.title')}>
        <IconButton
          icon={Search}
          variant="tonal"
          label={t('journal.search.title')}
          onPress={() => navigation.navigate('JournalSearch')}
        />
        <IconButton icon={Plus} variant="primary" label={t('journal.add')} onPress={onLogBrew} />
      </TabHeader>
      {unreadableCount > 0 && (
        <InlineMessage severity="warning">
          {t('journal.unreadable', { count: unreadableCount })}
        </InlineMessage>
      )}
    </>
  );
}
