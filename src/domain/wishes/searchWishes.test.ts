import { buildCategory, buildWish } from '@test/builders';

import { searchWishes } from './searchWishes';

const CATEGORIES = [buildCategory({ name: 'Vélos' })];

function isMatch(wishOverrides, searchText) {
  return searchWishes([buildWish(wishOverrides)], CATEGORIES, searchText).length === 1;
}

describe('searchWishes', () => {
  it.each([
    { title: 'Velo' },
    { notes: 'A red velo' },
    { link: 'https://velo.example' },
    { categoryId: 'category-1' },
  ])('searches %j', (wishOverrides) => {
    expect(isMatch(wishOverrides, 'velo')).toBe(true);
  });

  it.each([
    ['Camera', ' cAM '],
    ['Café', 'cafe'],
    ['Cafe', 'CAFE\u0301'],
    ['Straße', 'STRASSE'],
    ['Cœur', 'coeur'],
    ["Kid's bike", 'kid’s'],
    ['ＰＳ５', 'ps5'],
    ['バッグ', 'ﾊﾞｯｸﾞ'],
    ['카메라', '카메'],
    ['카메라'.normalize('NFD'), '메라'],
    ['C++ (2nd ed.)', '++ ('],
  ])('matches the title %j with %j', (title, searchText) => {
    expect(isMatch({ title }, searchText)).toBe(true);
  });

  it.each([
    ['バッグ', 'バック'],
    ['パン', 'バン'],
    ['がま口', 'か'],
    ['강아지', '가'],
    ['Camera', '.*'],
  ])('does not match the title %j with %j', (title, searchText) => {
    expect(isMatch({ title }, searchText)).toBe(false);
  });

  it('matches words in any order and across fields', () => {
    expect(isMatch({ notes: 'black' }, 'black\u3000camera')).toBe(true);
  });

  it('requires every word', () => {
    expect(isMatch({ notes: 'black' }, 'silver camera')).toBe(false);
  });

  it('uses the new name of a renamed category', () => {
    const wishes = [buildWish({ categoryId: 'category-1' })];
    searchWishes(wishes, CATEGORIES, 'trips');
    expect(searchWishes(wishes, [buildCategory({ name: 'Trips' })], 'trips')).toEqual(wishes);
  });

  it('reads the text of a wish once across searches', () => {
    const getNotes = jest.fn(() => '');
    const wish = Object.defineProperty(buildWish(), 'notes', { get: getNotes });
    searchWishes([wish], CATEGORIES, 'c');
    searchWishes([wish], CATEGORIES, 'ca');
    expect(getNotes).toHaveBeenCalledTimes(1);
  });
});
