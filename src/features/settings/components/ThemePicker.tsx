import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Scene } from '@/components/brand/Scene';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { THEME_NAMES, type ThemeName } from '@/domain/settings';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { RADII, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

interface ThemePickerProps {
  selectedTheme: ThemeName;
  onSelect: (theme: ThemeName) => void;
}

export function ThemePicker({ selectedTheme, onSelect }: ThemePickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <View role="radiogroup" aria-label={t('settings.theme')} style={styles.row}>
      {THEME_NAMES.map((theme) => {
        const isSelected = theme === selectedTheme;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(theme)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <Scene themeName={theme} style={styles.preview} />
            </View>
            <Text
              variant="tabLabel"
              color={isSelected ? 'accent' : 'textSecondary'}
              style={styles.label}
            >
              {t(`settings.themes.${theme}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', margin: -SPACING.xs },
  option: { flex: 1, gap: SPACING.xxs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.control + 4 },
  selectedRing: { borderColor: colors.accent },
  preview: { aspectRatio: 0.9, overflow: 'hidden', borderRadius: RADII.control },
  label: { fontSize: 12, lineHeight: 16, textAlign: 'center' },
}));
