import { toLocalDate } from '@/domain/dates/localDate';
import { type AppData, createEmptyData, type Deposit, type Wish } from '@/domain/model';
import { renewNotificationId } from '@/domain/reminders/notificationId';
import { createImagePath } from '@/features/images/services/imagePaths';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import {
  SAMPLE_CATEGORY_NAMES,
  SAMPLE_WISHES,
  type SampleCategoryName,
  type SampleWish,
} from './sampleWishes';

const REMINDER_HOUR = 9;

export function getPicturePath(pictureName: string): string {
  return createImagePath(() => `sample-${pictureName}`);
}

function getCategoryId(categoryName: SampleCategoryName): string {
  return `sample-${categoryName.toLowerCase()}`;
}

function createWish(sample: SampleWish, sortIndex: number, now: Date): Wish {
  const { categoryName, daysUntilReminder, daysUntilTargetDate } = sample;
  const createdAt = subDays(now, sample.ageInDays).toISOString();
  const reminderTime = setHours(startOfDay(now), REMINDER_HOUR);
  const wish: Wish = {
    images: sample.pictureNames.map(getPicturePath),
    currency: 'USD',
    link: null,
    notes: '',
    categoryId: categoryName ? getCategoryId(categoryName) : null,
    priority: 'medium',
    state: 'want',
    pinned: false,
    sortIndex,
    reminderAt: daysUntilReminder ? addDays(reminderTime, daysUntilReminder).toISOString() : null,
    notificationId: null,
    createdAt,
    updatedAt: createdAt,
    stateChangedAt: createdAt,
    ...(daysUntilTargetDate && { targetDate: toLocalDate(addDays(now, daysUntilTargetDate)) }),
    ...sample.fields,
  };
  return renewNotificationId(wish, { now, createId: () => `${wish.id}-reminder` });
}

function createDeposits({ fields, deposits }: SampleWish, now: Date): Deposit[] {
  return deposits.map(([ageInDays, amountMinor, note = ''], index) => {
    const date = subDays(now, ageInDays);
    return {
      id: `${fields.id}-deposit-${index + 1}`,
      wishId: fields.id,
      amountMinor,
      note,
      date: toLocalDate(date),
      createdAt: date.toISOString(),
    };
  });
}

/** Dates are relative to now. loadSampleData writes the image files. */
export function createSampleData(now: Date): AppData {
  return {
    ...createEmptyData('USD'),
    categories: SAMPLE_CATEGORY_NAMES.map((name, sortIndex) => ({
      id: getCategoryId(name),
      name,
      sortIndex,
    })),
    wishes: SAMPLE_WISHES.map((sample, sortIndex) => createWish(sample, sortIndex, now)),
    deposits: SAMPLE_WISHES.flatMap((sample) => createDeposits(sample, now)),
  };
}
