import { splitCapturedText } from './splitCapturedText';

const LINK = 'https://shop.example.com/p/1';

describe('splitCapturedText', () => {
  it.each([
    `Trail shoes ${LINK}`,
    `${LINK} Trail shoes`,
    `Trail\nshoes\r\n\r\n${LINK}\n`,
    `Trail shoes: ${LINK}.`,
    `Trail shoes - ${LINK}!?`,
    `Trail shoes (${LINK}).`,
    `Trail shoes <${LINK}>`,
    `Trail shoes "${LINK}"`,
    `Trail shoes | ${LINK}…`,
    `Trail shoes${LINK}`,
    `Trail shoes ${LINK} https://other.example/app`,
    `Trail shoes https://.. ${LINK}`,
  ])('extracts the title and the first valid link from %j', (text) => {
    expect(splitCapturedText(text)).toEqual({ title: 'Trail shoes', link: LINK });
  });

  it.each([
    [`万年筆「${LINK}」`, '万年筆'],
    [`万年筆（${LINK}）。`, '万年筆'],
    [`跑鞋：${LINK}，快来看看`, '跑鞋 快来看看'],
    [`【商城】${LINK}「越野跑鞋」`, '【商城】 「越野跑鞋」'],
    [`万年筆${LINK}をチェック`, '万年筆 をチェック'],
    [`운동화 ${LINK}에서 확인`, '운동화 에서 확인'],
    [`운동화 ${LINK}입니다.`, '운동화 입니다.'],
    [`Shoes ${LINK}👟`, 'Shoes 👟'],
    [`"Trail shoes" (size 42) ${LINK}`, '"Trail shoes" (size 42)'],
    [`Shoes (see ${LINK}) in red`, 'Shoes (see) in red'],
  ])('separates the link from the adjoining text in %j', (text, title) => {
    expect(splitCapturedText(text)).toEqual({ title, link: LINK });
  });

  it.each([
    'https://shop.example.com/p?ids[]=1,2&q=a%20b#top',
    'https://en.example.org/wiki/Kyoto_(city)',
    'https://en.example.org/wiki/Paris–Roubaix',
    'https://fr.example.org/wiki/L’Aquila',
    'https://ja.example.org/wiki/第1回大会',
    'https://shop.example.jp/Sony製カメラ/dp/B01',
    'https://shop.example.jp/search?q=万年筆',
    'https://shop.example.jp/search?q=iPhoneケース',
    'https://abc商店.example',
  ])('keeps %j whole, with an empty title', (link) => {
    expect(splitCapturedText(link)).toEqual({ title: '', link });
  });

  it.each([
    'https://ja.example.org/wiki/第1回大会',
    'https://shop.example.jp/Sony製カメラ/dp/B01',
    'https://abc商店.example',
  ])('keeps the CJK text inside %j when a title precedes it', (link) => {
    expect(splitCapturedText(`カメラ ${link}`)).toEqual({ title: 'カメラ', link });
  });

  it.each(['', 'Trail shoes', 'shop.example.com/a', 'See https://', 'ftp://a.example'])(
    'returns null for %j',
    (text) => {
      expect(splitCapturedText(text)).toBeNull();
    },
  );
});
