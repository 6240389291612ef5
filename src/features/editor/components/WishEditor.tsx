import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/domain/limits';
import { PRIORITIES, type Wish } from '@/domain/model';
import { FormTextField } from '@/features/forms/components/FormTextField';
import { PhotosField } from '@/features/images/components/PhotosField';
import { useCloseScreen } from '@/features/navigation/hooks/useCloseScreen';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

import { AmountFields } from './AmountFields';
import { CategoryField } from './CategoryField';
import { ReminderFields } from './ReminderFields';
import { TargetDateField } from './TargetDateField';
import { createPasteHandlers } from '../createPasteHandlers';
import { useWishForm } from '../hooks/useWishForm';
import type { WishFormValues } from '../schemas/wishSchema';

/** Room between the caret and the keyboard, for the Save bar and the field's error. */
const KEYBOARD_CLEARANCE = 124;

interface WishEditorProps {
  initialValues: WishFormValues;
  editedWish?: Wish;
}

export function WishEditor({ initialValues, editedWish }: WishEditorProps): ReactElement {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const { form, editorImages, submitForm } = useWishForm(initialValues, editedWish);
  const { control, trigger } = form;
  const { handleTitleText, handleLinkText } = createPasteHandlers(form);

  return (
    <Screen
      footer={
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <BottomBar>
            <Button
              label={t('common.save')}
              isDisabled={editorImages.pendingCount > 0}
              onPress={submitForm}
            />
          </BottomBar>
        </KeyboardStickyView>
      }
    >
      <NavigationBar
        title={t(editedWish ? 'wish.edit' : 'editor.newWish')}
        leading={
          <TextButton variant="navigation" label={t('common.cancel')} onPress={closeScreen} />
        }
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <PhotosField editorImages={editorImages} />
        <FormTextField
          control={control}
          name="title"
          label={t('editor.title')}
          placeholder={t('editor.titlePlaceholder')}
          characterLimit={MAX_TITLE_LENGTH}
          interceptText={handleTitleText}
          autoFocus={initialValues.title === ''}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('target')}
        />
        <AmountFields
          control={control}
          editedWish={editedWish}
          onCurrencyChange={() => trigger(['target', 'openingAmount'])}
        />
        <CategoryField control={control} />
        <Field label={t('editor.priority')}>
          <Controller
            control={control}
            name="priority"
            render={({ field }) => (
              <SegmentedControl
                label={t('editor.priority')}
                values={PRIORITIES}
                selectedValue={field.value}
                getLabel={(priority) => t(`priority.${priority}`)}
                onSelect={field.onChange}
              />
            )}
          />
        </Field>
        <FormTextField
          control={control}
          name="link"
          label={t('editor.link')}
          placeholder={t('editor.linkPlaceholder')}
          interceptText={handleLinkText}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ListGroup>
          <ReminderFields control={control} editedWish={editedWish} />
          <TargetDateField control={control} />
        </ListGroup>
        <FormTextField
          control={control}
          name="notes"
          label={t('editor.notes')}
          placeholder={t('editor.notesPlaceholder')}
          characterLimit={MAX_NOTES_LENGTH}
          multiline
        />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
});
