import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BarItem } from '@/components/ui/BarItem';
import { BottomBar } from '@/components/ui/BottomBar';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { RADII } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const currentRoute = state.routes[state.index];

  function selectTab(routeName: string): void {
    if (routeName !== currentRoute?.name) navigation.navigate(routeName);
    // The current tab's list scrolls to the top on this event.
    else navigation.emit({ type: 'tabPress', target: currentRoute.key, canPreventDefault: true });
  }

  function renderTab(routeName: string, icon: LucideIcon, label: string): ReactElement {
    const isSelected = routeName === currentRoute?.name;
    return (
      <BarItem
        role="tab"
        aria-selected={isSelected}
        icon={icon}
        label={label}
        color={isSelected ? 'accent' : 'textSecondary'}
        onPress={() => selectTab(routeName)}
      />
    );
  }

  return (
    <BottomBar layout="items">
      <View role="tablist" style={styles.tabPair}>
        {renderTab('index', Heart, t('tabs.wishes'))}
        {renderTab('overview', ChartPie, t('tabs.overview'))}
      </View>
      <Touchable
        aria-label={t('editor.newWish')}
        onPress={() => router.navigate('/add-wish')}
        style={styles.addButton}
      >
        <Icon icon={Plus} size={28} color="onAccent" />
      </Touchable>
      <View role="tablist" style={styles.tabPair}>
        {renderTab('categories', Tags, t('tabs.categories'))}
        {renderTab('settings', Settings, t('tabs.settings'))}
      </View>
    </BottomBar>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tabPair: { flex: 1, flexDirection: 'row' },
  addButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
