import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { CollectionName, ParsedImport } from '@/domain/backup/importResult';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

const COLLECTION_NAMES: readonly CollectionName[] = ['wishes', 'deposits', 'categories'];

export function ImportCounts({ parsed }: { parsed: ParsedImport }): ReactElement {
  const { t, formatCount } = useLocalizer();
  const hasLongCount = COLLECTION_NAMES.some((name) => parsed[name].length >= 1000);
  return (
    <View style={styles.row}>
      {COLLECTION_NAMES.map((name) => (
        <Card key={name} accessible testID={`import-count-${name}`} style={styles.card}>
          <Text variant={hasLongCount ? 'heading' : 'screenTitle'}>
            {formatCount(parsed[name].length)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`backup.import.collections.${name}`, { count: parsed[name].length })}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The cards wrap when a long count, a long label or large text needs more than a third.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, minWidth: '28%', gap: 0, padding: SPACING.md },
});
