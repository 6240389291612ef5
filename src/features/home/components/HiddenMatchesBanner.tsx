import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { CARD_ROW_MARGINS } from '@/theme/metrics';

import { NO_FILTERS, useWishQuery } from './WishQueryProvider';

export function HiddenMatchesBanner({ count }: { count: number }): ReactElement {
  const { t } = useLocalizer();
  const { updateQuery } = useWishQuery();
  return (
    <View style={CARD_ROW_MARGINS}>
      <Banner
        icon={EyeOff}
        message={t('home.hiddenMatches', { count })}
        action={{ label: t('home.showHiddenMatches'), onPress: () => updateQuery(NO_FILTERS) }}
      />
    </View>
  );
}
