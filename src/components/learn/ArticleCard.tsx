import type { LucideIcon } from 'lucide-react-native';
import Cog from 'lucide-react-native/icons/cog';
import Coffee from 'lucide-react-native/icons/coffee';
import Compass from 'lucide-react-native/icons/compass';
import Contrast from 'lucide-react-native/icons/contrast';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mountain from 'lucide-react-native/icons/mountain';
import Ruler from 'lucide-react-native/icons/ruler';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Tag from 'lucide-react-native/icons/tag';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';

import { type ArticleId, getArticleSectionId } from '../../content/learn/articles';
import { ICON_SIZES } from '../../theme';
import { Icon } from '../ui/Icon';
import { LinkCard } from './LinkCard';
import { SECTION_COLORS } from './sectionColors';

const ARTICLE_ICONS: Record<ArticleId, LucideIcon> = {
  growingRegions: Mountain,
  varieties: Sprout,
  processing: Sun,
  readingTheBag: Tag,
  roastStages: Flame,
  roastLevels: Contrast,
  brewingByRoast: Thermometer,
  restingAndStorage: Hourglass,
  grindAndTaste: Coffee,
  grindByBrewer: Ruler,
  grinders: Cog,
  dialingIn: Compass,
};

export function ArticleCard({ articleId, onPress }: { articleId: ArticleId; onPress(): void }) {
  const { t } = useTranslation();
  const { container, content } = SECTION_COLORS[getArticleSectionId(articleId)];
  return (
    <LinkCard
      title={t(`articles.${articleId}.title`)}
      summary={t(`articles.${articleId}.summary`)}
      badge={<Icon icon={ARTICLE_ICONS[articleId]} size={ICON_SIZES.large} color={content} />}
      badgeColor={container}
      onPress={onPress}
    />
  );
}
