import Coins from 'lucide-react-native/icons/coins';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { BackButton } from '@/features/navigation/components/BackButton';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

import { JarWishCard } from './JarWishCard';

const WIDGET_KINDS = [
  { kind: 'jar', icon: Coins },
  { kind: 'photoWall', icon: LayoutGrid },
  { kind: 'board', icon: LayoutList },
] as const;

const DEVICES = [
  { device: 'iphone', icon: Smartphone, isShown: Platform.OS !== 'android' },
  { device: 'android', icon: Smartphone, isShown: Platform.OS !== 'ios' },
  { device: 'watch', icon: Watch, isShown: true },
] as const;

export function WidgetSettingsScreen(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen>
      <NavigationBar title={t('settings.widgets')} leading={<BackButton />} />
      <ScrollContent>
        <SectionHeading title={t('widgets.jarHeading')} />
        <JarWishCard />

        <SectionHeading title={t('widgets.kindsHeading')} />
        <ListGroup>
          {WIDGET_KINDS.map(({ kind, icon }) => (
            <ListRow
              key={kind}
              icon={icon}
              title={t(`widgets.kinds.${kind}.name`)}
              subtitle={t(`widgets.kinds.${kind}.description`)}
            />
          ))}
        </ListGroup>
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('widgets.tapHint')}
        </Text>

        <SectionHeading title={t('widgets.instructionsHeading')} />
        <ListGroup>
          {DEVICES.filter(({ isShown }) => isShown).map(({ device, icon }) => (
            <ListRow
              key={device}
              icon={icon}
              title={t(`widgets.instructions.${device}.title`)}
              subtitle={t(`widgets.instructions.${device}.text`)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: SPACING.xs } });
