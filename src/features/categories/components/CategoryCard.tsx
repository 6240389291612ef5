import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMoveActions } from '@/components/reorder/useMoveActions';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Category } from '@/domain/model';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { CARD_ROW_MARGINS } from '@/theme/metrics';

interface CategoryCardProps {
  category: Category;
  wishCount: number;
  onPress: () => void;
}

export function CategoryCard({ category, wishCount, onPress }: CategoryCardProps): ReactElement {
  const { t } = useLocalizer();
  const moveActions = useMoveActions(category.id);
  return (
    <View style={CARD_ROW_MARGINS}>
      <ListGroup>
        <ListRow
          testID="category-card"
          icon={Tag}
          title={category.name}
          subtitle={t('categories.wishCount', { count: wishCount })}
          trailing={<Icon icon={GripVertical} size={18} color="textSecondary" />}
          onPress={onPress}
          {...moveActions}
        />
      </ListGroup>
    </View>
  );
}
