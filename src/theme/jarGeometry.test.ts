import { createJarLayers, getFillLevelY, listSubmergedCoins } from './jarGeometry';

describe('jar geometry', () => {
  it('draws no contents at 0 percent', () => {
    expect(createJarLayers(0, '#BD346B', 'light').contents).toEqual([]);
  });

  it('puts the level for 50 percent midway between empty and full', () => {
    expect(getFillLevelY(50)).toBe((getFillLevelY(0) + getFillLevelY(100)) / 2);
  });

  it('adds coins as the level rises', () => {
    expect([5, 40, 100].map((percent) => listSubmergedCoins(percent).length)).toEqual([0, 5, 13]);
  });
});
