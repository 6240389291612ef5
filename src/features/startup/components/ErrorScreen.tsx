import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { createStyleHook } from '@/theme/ThemeContext';

/** Replaces the navigator after a rendering error. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <View style={styles.screen}>
      <ScrollContent>
        <EmptyState icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('common.tryAgain')} onPress={retry} />
        </EmptyState>
      </ScrollContent>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
