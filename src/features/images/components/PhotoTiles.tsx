import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { RADII, SPACING } from '@/theme/metrics';
import { createStyleHook, useTheme } from '@/theme/ThemeContext';

import { Photo } from './Photo';

const TILE_SIZE = 81;

interface PhotoTileProps {
  uri: string;
  label: string;
  isCover: boolean;
  onPress: () => void;
}

export function PhotoTile({ uri, label, isCover, onPress }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Photo uri={uri} />
      {isCover && (
        <View style={styles.coverBadge}>
          <Text variant="tabLabel" numberOfLines={1}>
            {t('photos.cover')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function PendingTile(): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('photos.adding')}
      color={colors.accent}
      style={[styles.tile, styles.tinted]}
    />
  );
}

interface SourceTileProps {
  icon: LucideIcon;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function SourceTile({ icon, label, isDisabled, onPress }: SourceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={[styles.tile, styles.tinted]}>
      <Icon icon={icon} size={22} color="accent" />
      <Text variant="label" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.control,
  },
  tinted: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    backgroundColor: colors.accentTint,
  },
  coverBadge: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
