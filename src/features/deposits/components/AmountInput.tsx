import { type ReactElement, useRef } from 'react';
import { type TextInput as NativeTextInput, Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { useFittedFontSize } from '@/components/ui/useFittedFontSize';
import type { CurrencyCode } from '@/domain/money/currency';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

const PLACEHOLDER = '0';

interface AmountInputProps {
  currency: CurrencyCode;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** The large centered amount of a sheet, between the currency's prefix and suffix. */
export function AmountInput({ currency, ...inputProps }: AmountInputProps): ReactElement {
  const { t, getCurrencyAffixes } = useLocalizer();
  const inputRef = useRef<NativeTextInput>(null);
  const { prefix, suffix } = getCurrencyAffixes(currency);
  const { fontSize, handleLayout } = useFittedFontSize(
    'amountInput',
    `${prefix}${inputProps.value} ${suffix}`.length,
  );
  const affixProps = {
    variant: 'amountInput',
    color: inputProps.value ? 'text' : 'textSecondary',
    style: { fontSize },
  } as const;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      onLayout={handleLayout}
      style={styles.row}
    >
      <Text {...affixProps}>{prefix}</Text>
      <View>
        {/* An invisible copy of the text gives the input its width. */}
        <Text
          aria-hidden
          variant="amountInput"
          numberOfLines={1}
          style={[styles.sizer, { fontSize }]}
        >
          {inputProps.value || PLACEHOLDER}
        </Text>
        {/* The extra width holds a new digit until the copy has been laid out again. */}
        <View style={[styles.inputFrame, { right: -fontSize }]}>
          <TextInput
            ref={inputRef}
            variant="amountInput"
            label={t('deposit.amount')}
            inputMode="decimal"
            placeholder={PLACEHOLDER}
            style={[styles.input, { fontSize }]}
            {...inputProps}
          />
        </View>
      </View>
      <Text {...affixProps}>{suffix}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', overflow: 'hidden' },
  sizer: { paddingRight: SPACING.sm, opacity: 0 },
  input: { flex: 1 },
  inputFrame: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
