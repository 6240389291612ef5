import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { addCategory, deleteCategory, renameCategory } from '@/domain/categories/categoryChanges';
import { MAX_CATEGORY_NAME_LENGTH } from '@/domain/limits';
import type { Category } from '@/domain/model';
import { countWishesByCategory } from '@/domain/wishes/wishCounts';
import { FormTextField } from '@/features/forms/components/FormTextField';
import { useConfirmation } from '@/features/forms/hooks/useConfirmation';
import { useExclusiveAction } from '@/features/forms/hooks/useExclusiveAction';
import { useSchemaContext } from '@/features/forms/hooks/useSchemaContext';
import { createTextSchema } from '@/features/forms/schemas/fieldSchemas';
import { useCommit, useShowCommitError } from '@/features/startup/hooks/useCommit';
import { useRuntime } from '@/features/startup/hooks/useRuntime';

interface CategorySheetProps {
  /** The category to rename or delete. Without it, the sheet creates one. */
  category?: Category;
  onCreate?: (categoryId: string) => void;
  onClose: () => void;
}

export function CategorySheet({ category, onCreate, onClose }: CategorySheetProps): ReactElement {
  const { store, services } = useRuntime();
  const schemaContext = useSchemaContext();
  const { t } = schemaContext.localizer;
  const { confirmDeletion, confirmDiscard } = useConfirmation();
  const commitChange = useCommit();
  const showCommitError = useShowCommitError();
  const nameSchema = createTextSchema(schemaContext, MAX_CATEGORY_NAME_LENGTH).check(
    z.minLength(1, t('validation.nameRequired')),
  );
  const {
    control,
    handleSubmit,
    setError,
    setFocus,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: category?.name ?? '' },
  });

  const submitForm = useExclusiveAction(
    handleSubmit(async ({ name }) => {
      const categoryId = category?.id ?? services.createId();
      const result = await store.commitChange((data) =>
        category ? renameCategory(data, categoryId, name) : addCategory(data, categoryId, name),
      );
      if (result.isSaved) {
        onCreate?.(categoryId);
        onClose();
      } else if (result.errorCode === 'duplicateCategoryName') {
        setError('name', { message: t('error.duplicateCategoryName') });
      } else {
        showCommitError(result.errorCode);
      }
    }),
  );

  const submitDeletion = useExclusiveAction(async ({ id, name }: Category) => {
    const count = countWishesByCategory(store.state.getState().data.wishes).get(id) ?? 0;
    const isConfirmed = await confirmDeletion(
      t('categories.confirmDelete', { name }),
      count > 0 ? t('categories.deleteWarning', { count }) : undefined,
    );
    if (isConfirmed && (await commitChange((data) => deleteCategory(data, id)))) onClose();
  });

  const requestClose = useExclusiveAction(async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  });

  return (
    <ModalSheet
      title={t(category ? 'categories.edit' : 'categories.add')}
      onShow={() => setFocus('name')}
      onClose={requestClose}
      hasUnsavedInput={isDirty}
      headerAction={
        category && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('categories.delete')}
            onPress={() => submitDeletion(category)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('categories.name')}
        characterLimit={MAX_CATEGORY_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </ModalSheet>
  );
}
