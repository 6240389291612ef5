export const PRODUCTS_BY_CATEGORY: Record<string, string[]> = {
  Tech: ['camera', 'laptop', 'headphones', 'e-reader', 'keyboard', 'monitor', 'projector'],
  Home: ['armchair', 'desk lamp', 'bookshelf', 'rug', 'duvet', 'mirror', 'dining table'],
  Outdoors: ['tent', 'bike', 'kayak', 'backpack', 'sleeping bag', 'hammock', 'telescope'],
  Kitchen: ['teapot', 'espresso machine', 'crêpe pan', 'knife set', 'rice cooker', 'blender'],
  Music: ['guitar', 'turntable', 'piano', 'ukulele', 'amplifier', 'microphone', 'cello'],
  Clothes: ['raincoat', 'boots', 'cardigan', 'trail shoes', 'scarf', 'watch', 'jacket'],
  Gifts: ['photo album', 'fountain pen', 'chess set', 'necklace', 'puzzle', 'vase'],
  Trips: ['suitcase', 'rail pass', 'cabin weekend', 'road trip', 'island tour', 'ski week'],
};

export const ADJECTIVES = [
  'New',
  'Vintage',
  'Compact',
  'Classic',
  'Lightweight',
  'Second-hand',
  'Nordic',
  'Japanese',
  'Italian',
  'Everyday',
  'Deluxe',
  'Winter',
  'Summer',
  'Small',
  'Family',
  'Better',
];

export const TITLE_SUFFIXES = [
  'for Mum',
  'for Dad',
  'for Zoë',
  'for the studio',
  'for our anniversary',
  'in green',
  'in walnut',
  '(refurbished)',
  'from the market',
  'with all the extras, if it goes on sale',
];

export const INTERNATIONAL_TITLES = [
  '京都の旅館',
  'ミラーレスカメラ',
  '机械键盘',
  '露營帳篷',
  '제주도 여행',
  '무선 헤드폰',
  'Vélo électrique',
  'Küchenmaschine',
  'Macchina del caffè',
  'Birthday party 🎂',
];

export const WISH_NOTES = [
  'Wait for the spring sale.',
  'Try it in the shop first.',
  'Check the size: 120 × 60 cm at most.',
  'Sam has one and says "worth it", so ask which model.',
  'Compare new and used.\nThe price includes delivery.',
  '誕生日までに買いたい。',
];

export const DEPOSIT_NOTES = ['Payday', 'Birthday money', 'Refund', 'Spare change', 'Bonus'];

export const LINK_HOSTS = ['shop.example.com', 'store.example.org', 'market.example.net'];
