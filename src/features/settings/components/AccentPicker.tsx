import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ACCENT_NAMES, type AccentName } from '@/domain/settings';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { RADII, SPACING } from '@/theme/metrics';
import { ACCENT_COLORS } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeContext';

interface AccentPickerProps {
  selectedAccent: AccentName;
  onSelect: (accent: AccentName) => void;
}

export function AccentPicker({ selectedAccent, onSelect }: AccentPickerProps): ReactElement {
  const { t } = useLocalizer();
  const { scheme } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('settings.accent')} style={styles.row}>
      {ACCENT_NAMES.map((accent) => (
        <Touchable
          key={accent}
          role="radio"
          aria-checked={accent === selectedAccent}
          aria-label={t(`settings.accents.${accent}`)}
          onPress={() => onSelect(accent)}
          style={styles.option}
        >
          <View style={[styles.swatch, { backgroundColor: ACCENT_COLORS[accent][scheme] }]}>
            {accent === selectedAccent && <Icon icon={Check} color="onAccent" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps six 44 pt targets inside the card on a 320 pt screen.
  row: { flexDirection: 'row', marginHorizontal: -SPACING.sm - 1 },
  option: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
