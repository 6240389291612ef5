import type { ReactElement } from 'react';

import { countCharacters } from '@/domain/limits';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { Text } from './Text';

const VISIBLE_FROM_RATIO = 0.75;

interface CharacterCounterProps {
  text: string;
  limit: number;
}

/** Appears near limit. Inputs set no maxLength, because on iOS it breaks CJK composition. */
export function CharacterCounter({ text, limit }: CharacterCounterProps): ReactElement | null {
  const { formatCount } = useLocalizer();
  const characterCount = countCharacters(text.trim());
  if (characterCount < limit * VISIBLE_FROM_RATIO) return null;
  return (
    <Text variant="caption" color={characterCount > limit ? 'danger' : 'textSecondary'}>
      {`${formatCount(characterCount)} / ${formatCount(limit)}`}
    </Text>
  );
}
