import type { UseFormReturn } from 'react-hook-form';

import { splitCapturedText } from '@/domain/wishes/splitCapturedText';

import type { WishFormOutput, WishFormValues } from './schemas/wishSchema';

/** Returns the text that the edited field keeps. */
type PasteHandler = (text: string, previousText: string) => string;

/** An input reports no paste event, so an edit that only continues a link counts as typing. */
function splitPastedText(text: string, previousText: string): ReturnType<typeof splitCapturedText> {
  const isKeystroke =
    previousText.includes('://') &&
    (text.includes(previousText) || Math.abs(text.length - previousText.length) <= 1);
  return isKeystroke ? null : splitCapturedText(text);
}

/** Text with a link, pasted into the title or the link, fills both without replacing typed text. */
export function createPasteHandlers({
  getValues,
  setValue,
}: UseFormReturn<WishFormValues, unknown, WishFormOutput>): {
  handleTitleText: PasteHandler;
  handleLinkText: PasteHandler;
} {
  const setOptions = { shouldDirty: true, shouldValidate: true };
  return {
    handleTitleText(text, previousText) {
      const captured = splitPastedText(text, previousText);
      if (!captured || getValues('link') !== '') return text;
      setValue('link', captured.link, setOptions);
      return captured.title;
    },
    handleLinkText(text, previousText) {
      const captured = splitPastedText(text, previousText);
      if (!captured?.title) return text;
      if (getValues('title') === '') setValue('title', captured.title, setOptions);
      return captured.link;
    },
  };
}
