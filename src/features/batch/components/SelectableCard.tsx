import { Checkbox } from 'expo-checkbox';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Wish } from '@/domain/model';
import { WishCard } from '@/features/wishes/components/WishCard';
import { ACCENT_COLORS } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeContext';

interface SelectableCardProps {
  wish: Wish;
  isSelected: boolean;
  onToggle: (wishId: string) => void;
}

/** The whole card is the control; the box only shows its state. */
export const SelectableCard = memo(function SelectableCard({
  wish,
  isSelected,
  onToggle,
}: SelectableCardProps): ReactElement {
  const { colors, accentName } = useTheme();
  // The check mark is always white, so it needs the darker accent in both schemes.
  const checkedColor = ACCENT_COLORS[accentName].light;
  return (
    <WishCard
      wish={wish}
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(wish.id)}
      checkbox={
        <View style={styles.frame}>
          <Checkbox
            value={isSelected}
            color={isSelected ? checkedColor : colors.textSecondary}
            style={styles.checkbox}
          />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  checkbox: { width: 22, height: 22, borderRadius: 7 },
});
