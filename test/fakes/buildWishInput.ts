import type { WishInput } from '@/domain/wishes/wishChanges';

/** The editor input that leaves buildWish() as it is. */
export function buildWishInput(overrides: Partial<WishInput> = {}): WishInput {
  return {
    title: 'Camera',
    images: [],
    targetMinor: 120_000,
    currency: 'USD',
    link: null,
    notes: '',
    categoryId: null,
    priority: 'medium',
    reminderAt: null,
    repeatInterval: null,
    targetDate: null,
    ...overrides,
  };
}
