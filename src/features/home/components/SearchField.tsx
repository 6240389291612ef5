import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClearButton } from '@/components/ui/ClearButton';
import { Icon } from '@/components/ui/Icon';
import { TextInput } from '@/components/ui/TextInput';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getRaisedStyle } from '@/theme/elevation';
import { RADII, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

import { useWishQuery } from './WishQueryProvider';

export function SearchField(): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const { query, updateQuery } = useWishQuery();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        label={t('home.search')}
        placeholder={t('home.search')}
        value={query.searchText}
        onChangeText={(searchText) => updateQuery({ searchText })}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
      />
      {query.searchText !== '' && (
        <ClearButton
          label={t('home.clearSearch')}
          onPress={() => updateQuery({ searchText: '' })}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  field: {
    ...getRaisedStyle(theme),
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADII.pill,
  },
  input: { flex: 1, paddingLeft: SPACING.sm },
}));
