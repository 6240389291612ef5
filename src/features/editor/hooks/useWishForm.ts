import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Wish } from '@/domain/model';
import { addWish, editWish } from '@/domain/wishes/wishChanges';
import { useFormCompletion } from '@/features/forms/hooks/useFormCompletion';
import { useSchemaContext } from '@/features/forms/hooks/useSchemaContext';
import { type EditorImages, useEditorImages } from '@/features/images/hooks/useEditorImages';
import { useShowCommitError } from '@/features/startup/hooks/useCommit';
import { useRuntime } from '@/features/startup/hooks/useRuntime';
import { saveWish } from '@/features/wishes/services/saveWish';

import { createWishSchema, type WishFormOutput, type WishFormValues } from '../schemas/wishSchema';

interface WishForm {
  form: UseFormReturn<WishFormValues, unknown, WishFormOutput>;
  editorImages: EditorImages;
  submitForm: () => Promise<void>;
}

/** The form that adds a wish, or changes editedWish. */
export function useWishForm(initialValues: WishFormValues, editedWish: Wish | undefined): WishForm {
  const runtime = useRuntime();
  const schemaContext = useSchemaContext();
  const showCommitError = useShowCommitError();
  const [wishId] = useState(() => editedWish?.id ?? runtime.services.createId());
  const editorImages = useEditorImages(editedWish?.images ?? []);
  const form = useForm<WishFormValues, unknown, WishFormOutput>({
    defaultValues: initialValues,
    // The amounts are parsed in the currency that is selected at validation time.
    resolver: (values, context, options) =>
      zodResolver(createWishSchema(schemaContext, values.currency))(values, context, options),
  });
  const hasSharedText = !editedWish && initialValues.title + initialValues.link !== '';
  const { runFormAction, completeForm } = useFormCompletion(
    wishId,
    form.formState.isDirty || editorImages.isDirty || hasSharedText,
  );

  async function saveOutput({ target, openingAmount, ...fields }: WishFormOutput): Promise<void> {
    const result = await saveWish(runtime, editorImages.images, (images) => (data, context) => {
      const input = { ...fields, images, targetMinor: target };
      return editedWish
        ? editWish(data, wishId, input, context)
        : addWish(data, wishId, input, openingAmount ?? 0, context);
    });
    if (!result.isSaved) {
      if (result.errorCode === 'reminderInPast') {
        form.setError('reminderAt', {
          message: schemaContext.localizer.t('validation.futureTimeRequired'),
        });
      }
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      showCommitError(result.errorCode);
      return;
    }
    runtime.services.haptics.playHaptic('save');
    if (fields.reminderAt !== null) await runtime.reminders.requestPermission();
    completeForm();
  }

  return { form, editorImages, submitForm: () => runFormAction(form.handleSubmit(saveOutput)) };
}
