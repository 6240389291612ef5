import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider,
} from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { WishQueryProvider } from '@/features/home/components/WishQueryProvider';
import { useReminderResponses } from '@/features/reminders/hooks/useReminderResponses';
import { useTheme } from '@/theme/ThemeContext';

// The native formSheet presentation mishandles the keyboard, so Sheet draws and animates itself.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  useReminderResponses();

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const editorOptions: NativeStackNavigationOptions = {
    animation: isMotionReduced ? 'none' : 'slide_from_bottom',
  };
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <WishQueryProvider>
        <Stack
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="select" options={{ animation: 'fade' }} />
          <Stack.Screen name="add-wish" options={editorOptions} />
          <Stack.Screen
            name="expo-sharing"
            options={editorOptions}
            dangerouslySingular={(_name, params) => String(params.shareId)}
          />
          <Stack.Screen name="wish/[id]/edit" options={editorOptions} />
          {/* A second widget tap reuses the open sheet instead of stacking another on it. */}
          <Stack.Screen
            name="wish/[id]/deposit"
            options={SHEET_OPTIONS}
            dangerouslySingular={(name) => name}
          />
          <Stack.Screen name="wish/[id]/edit-deposit" options={SHEET_OPTIONS} />
          <Stack.Screen name="wish/[id]/transfer" options={SHEET_OPTIONS} />
        </Stack>
      </WishQueryProvider>
    </ThemeProvider>
  );
}
