import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { getSavedMinor } from '@/domain/deposits/savedTotals';
import type { Wish } from '@/domain/model';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { BUTTON_HEIGHT, RADII, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

/** The bottom bar of the detail screen. */
export function SavingsActions({ wish }: { wish: Wish }): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const hasSavings = useAppData((data) => getSavedMinor(data.deposits, wish.id) > 0);
  const params = { id: wish.id };
  return (
    <BottomBar>
      <View style={styles.row}>
        <View style={styles.mainAction}>
          <Button
            icon={Plus}
            label={t('deposit.add')}
            onPress={() => router.navigate({ pathname: '/wish/[id]/deposit', params })}
          />
        </View>
        {hasSavings && (
          <Touchable
            aria-label={t('transfer.title')}
            onPress={() => router.navigate({ pathname: '/wish/[id]/transfer', params })}
            style={styles.transferButton}
          >
            <Icon icon={ArrowRightLeft} color="accent" />
          </Touchable>
        )}
      </View>
    </BottomBar>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  mainAction: { flex: 1 },
  transferButton: {
    width: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.accentTint,
  },
}));
