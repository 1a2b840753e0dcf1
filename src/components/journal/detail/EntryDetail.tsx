import { useNavigation } from '@react-navigation/native';
import { isSameYear } from 'date-fns/isSameYear';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { findRecipe } from '../../../content/recipes';
import { suggestAdjustment } from '../../../domain/advice';
import type { BrewEntry } from '../../../domain/brewEntry';
import { parseLocalDate } from '../../../domain/localDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { AdviceCard } from '../../recipe/AdviceCard';
import { Button } from '../../ui/Button';
import { FormBody } from '../../ui/FormBody';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { BeanLink } from './BeanLink';
import { EntryHero } from './EntryHero';
import { EntryStats } from './EntryStats';
import { TastingNotes } from './TastingNotes';

export function EntryDetail({ entry, onDelete }: { entry: BrewEntry; onDelete(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isThisYear = isSameYear(parseLocalDate(entry.date), parseLocalDate(useToday()));
  const recipe = findRecipe(entry.recipeId);
  const adjustment = suggestAdjustment(entry, recipe);

  function handleEdit() {
    navigation.navigate('LogBrew', { mode: 'edit', entryId: entry.id });
  }

  function handleBrewAgain() {
    if (recipe === null) {
      navigation.navigate('RecipeList', { brewerId: entry.brewerId });
    } else {
      navigation.navigate('RecipeDetail', { recipeId: recipe.id, entryId: entry.id });
    }
  }

  return (
    <>
      <ScreenHeader
        title={formatDate(entry.date, isThisYear ? 'shortWeekdayMonthDay' : 'medium')}
        actions={[
          { icon: Pencil, label: t('journal.detail.edit'), onPress: handleEdit },
          { icon: Trash, label: t('journal.detail.delete'), onPress: onDelete },
        ]}
      />
      <FormBody
        footer={
          <Button
            icon={RotateCcw}
            label={t('journal.detail.brewAgain')}
            onPress={handleBrewAgain}
          />
        }
      >
        <EntryHero entry={entry} />
        <EntryStats entry={entry} />
        {entry.beanName !== '' && <BeanLink beanName={entry.beanName} />}
        <TastingNotes entry={entry} onEdit={handleEdit} />
        {adjustment && <AdviceCard adjustment={adjustment} overline={t('advice.nextTime')} />}
      </FormBody>
    </>
  );
}
