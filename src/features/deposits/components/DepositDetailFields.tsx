import { endOfDay } from 'date-fns/endOfDay';
import { max } from 'date-fns/max';
import Calendar from 'lucide-react-native/icons/calendar';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { FieldError } from '@/components/ui/FieldError';
import { ListGroup } from '@/components/ui/ListGroup';
import { TextInput } from '@/components/ui/TextInput';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { parseLocalDate, toLocalDate } from '@/domain/dates/localDate';
import type { DepositInput } from '@/domain/deposits/depositChanges';
import { MAX_DEPOSIT_NOTE_LENGTH } from '@/domain/limits';
import { DateRow } from '@/features/forms/components/DateRow';
import { useNow } from '@/features/startup/hooks/useNow';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { ROW_HEIGHT, SPACING } from '@/theme/metrics';

import type { DepositFormValues } from '../schemas/depositSchema';

export function DepositDetailFields({
  control,
}: {
  control: Control<DepositFormValues, unknown, DepositInput>;
}): ReactElement {
  const { t, formatDate } = useLocalizer();
  const now = useNow();
  const { field: date } = useController({ control, name: 'date' });
  const { field: note, fieldState: noteState } = useController({ control, name: 'note' });
  const selectedDate = parseLocalDate(date.value);
  return (
    <>
      <ListGroup>
        <DateRow
          icon={Calendar}
          label={t('deposit.date')}
          valueText={
            date.value === toLocalDate(now) ? t('deposit.today') : formatDate(selectedDate, now)
          }
          createRequest={() => ({
            mode: 'date',
            value: selectedDate,
            maximumDate: endOfDay(max([now, selectedDate])),
          })}
          onChange={(pickedDate) => date.onChange(toLocalDate(pickedDate))}
        />
        <View style={styles.noteRow}>
          <TintedIcon icon={PencilLine} />
          <TextInput
            label={t('deposit.note')}
            placeholder={t('deposit.note')}
            value={note.value}
            onChangeText={note.onChange}
            enterKeyHint="done"
            style={styles.noteInput}
          />
          <CharacterCounter text={note.value} limit={MAX_DEPOSIT_NOTE_LENGTH} />
        </View>
      </ListGroup>
      <FieldError message={noteState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  noteRow: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  noteInput: { flex: 1 },
});
