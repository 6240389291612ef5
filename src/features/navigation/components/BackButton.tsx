import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { useCloseScreen } from '../hooks/useCloseScreen';

export function BackButton(): ReactElement {
  const { t } = useLocalizer();
  const closeScreen = useCloseScreen();
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={closeScreen} />;
}
