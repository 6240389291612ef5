import HandHeart from 'lucide-react-native/icons/hand-heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Jar } from '@/components/brand/Jar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { BackButton } from '@/features/navigation/components/BackButton';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

export function AboutScreen(): ReactElement {
  const { t } = useLocalizer();
  const { system } = useServices();
  return (
    <Screen>
      <NavigationBar title={t('about.title')} leading={<BackButton />} />
      <ScrollContent>
        <View style={styles.brand}>
          <Jar percent={85} width={110} />
          <Text variant="screenTitle">Brimful</Text>
          <Text variant="caption" color="textSecondary">
            {t('about.version', { version: system.appVersion })}
          </Text>
        </View>
        <ListGroup>
          <ListRow
            icon={ShieldCheck}
            title={t('about.privacy.title')}
            subtitle={t('about.privacy.message')}
          />
          <ListRow
            icon={HandHeart}
            title={t('about.free.title')}
            subtitle={t('about.free.message')}
          />
          <ListRow
            icon={WifiOff}
            title={t('about.offline.title')}
            subtitle={t('about.offline.message')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
});
