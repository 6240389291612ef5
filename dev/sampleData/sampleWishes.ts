import type { Wish } from '@/domain/model';

export const SAMPLE_CATEGORY_NAMES = ['Tech', 'Trips', 'Gifts', 'Outdoors', 'Home'] as const;

export type SampleCategoryName = (typeof SAMPLE_CATEGORY_NAMES)[number];

export type PictureName =
  | 'camera-front'
  | 'camera-back'
  | 'camera-lens'
  | 'kyoto'
  | 'teapot'
  | 'bike'
  | 'armchair'
  | 'headphones'
  | 'turntable'
  | 'tent';

type SampleDeposit = [ageInDays: number, amountMinor: number, note?: string];

export interface SampleWish {
  fields: Pick<Wish, 'id' | 'title' | 'targetMinor'> & Partial<Wish>;
  categoryName?: SampleCategoryName;
  pictureNames: PictureName[];
  ageInDays: number;
  daysUntilReminder?: number;
  daysUntilTargetDate?: number;
  /** Oldest first. */
  deposits: SampleDeposit[];
}

/** In home order. */
export const SAMPLE_WISHES: SampleWish[] = [
  {
    fields: {
      id: 'sample-camera',
      title: 'Mirrorless camera',
      targetMinor: 120_000,
      priority: 'high',
      pinned: true,
      link: 'https://shop.example.com/cameras/mirrorless',
      notes:
        'Silver body with the 35 mm lens. Try the grip in the shop first, and have it in time for Kyoto.',
    },
    categoryName: 'Tech',
    pictureNames: ['camera-front', 'camera-back', 'camera-lens'],
    ageInDays: 160,
    daysUntilReminder: 28,
    daysUntilTargetDate: 84,
    deposits: [
      [150, 10_000, 'Payday'],
      [120, 8_000],
      [89, 18_000, 'Sold the old lens'],
      [59, 12_000, 'Payday'],
      [45, -4_000, 'Bike repair'],
      [28, 14_000, 'Payday'],
      [14, 5_000],
      [3, 15_000, 'Birthday money'],
    ],
  },
  {
    fields: {
      id: 'sample-kyoto',
      title: 'Kyoto in April',
      targetMinor: 280_000,
      currency: 'JPY',
      notes: 'Five nights near the river, one of them in a ryokan. Fushimi Inari at sunrise.',
    },
    categoryName: 'Trips',
    pictureNames: ['kyoto'],
    ageInDays: 155,
    deposits: [
      [148, 20_000, 'Left over from the last trip'],
      [118, 12_000],
      [87, 15_000],
      [57, 15_000],
      [26, 32_000, 'Bonus'],
      [5, 18_000],
    ],
  },
  {
    fields: {
      id: 'sample-teapot',
      title: 'Teapot for Mum',
      targetMinor: 8_500,
      link: 'https://pottery.example.org/teapots/poppy',
      notes: 'The red one she kept going back to.',
    },
    categoryName: 'Gifts',
    pictureNames: ['teapot'],
    ageInDays: 70,
    deposits: [
      [64, 3_000],
      [33, 3_000],
      [7, 3_000, 'Spare change'],
    ],
  },
  {
    fields: { id: 'sample-bike', title: 'City bike', targetMinor: 64_000, priority: 'low' },
    categoryName: 'Outdoors',
    pictureNames: ['bike'],
    ageInDays: 52,
    deposits: [
      [50, 4_800, 'Walked to work'],
      [19, 4_800, 'Walked to work'],
    ],
  },
  {
    fields: { id: 'sample-pottery', title: 'Pottery class', targetMinor: 24_000 },
    pictureNames: [],
    ageInDays: 85,
    deposits: [
      [80, 6_000],
      [24, 7_200],
    ],
  },
  {
    fields: {
      id: 'sample-armchair',
      title: 'Reading chair',
      targetMinor: null,
      priority: 'low',
      notes: 'For the corner by the window. No wider than 80 cm.',
    },
    categoryName: 'Home',
    pictureNames: ['armchair'],
    ageInDays: 21,
    deposits: [[12, 4_000]],
  },
  {
    fields: {
      id: 'sample-headphones',
      title: 'Studio headphones',
      targetMinor: 22_000,
      state: 'owned',
    },
    categoryName: 'Tech',
    pictureNames: ['headphones'],
    ageInDays: 170,
    deposits: [
      [145, 10_000],
      [112, 12_000, 'Refund'],
    ],
  },
  {
    fields: { id: 'sample-tent', title: 'Two-person tent', targetMinor: 18_000, state: 'owned' },
    categoryName: 'Outdoors',
    pictureNames: ['tent'],
    ageInDays: 180,
    deposits: [
      [176, 12_000],
      [140, 6_000],
    ],
  },
  {
    fields: {
      id: 'sample-turntable',
      title: 'Turntable',
      targetMinor: 35_000,
      state: 'letGo',
      priority: 'low',
      notes: 'Nowhere to put the records.',
    },
    categoryName: 'Tech',
    pictureNames: ['turntable'],
    ageInDays: 110,
    deposits: [[96, 4_500]],
  },
];
