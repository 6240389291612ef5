import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

export function PermissionBanner({ message }: { message: string }): ReactElement {
  const { t } = useLocalizer();
  const { system } = useServices();
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={message}
      action={{ label: t('common.openSettings'), onPress: system.openAppSettings }}
    />
  );
}
