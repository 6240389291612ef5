import type { ReactElement, ReactNode } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextButton } from '@/components/ui/TextButton';
import { useCloseScreen } from '@/features/navigation/hooks/useCloseScreen';
import { useLocalizer } from '@/i18n/LocalizerContext';

interface ImportLayoutProps {
  children: ReactNode;
  /** The contents of the bottom bar. */
  footer?: ReactNode;
}

/** The frame that every state of the import preview shares. */
export function ImportLayout({ children, footer }: ImportLayoutProps): ReactElement {
  const { t } = useLocalizer();
  const closeScreen = useCloseScreen();
  return (
    <Screen footer={footer && <BottomBar>{footer}</BottomBar>}>
      <NavigationBar
        title={t('backup.import.title')}
        leading={
          <TextButton variant="navigation" label={t('common.cancel')} onPress={closeScreen} />
        }
      />
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
