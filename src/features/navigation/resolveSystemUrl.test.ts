import { resolveSystemUrl } from './resolveSystemUrl';

describe('resolveSystemUrl', () => {
  it.each([true, false])('keeps a deposit link when isLaunch is %s', (isLaunch) => {
    expect(resolveSystemUrl('app://wish/1/deposit', isLaunch)).toBe('app://wish/1/deposit');
  });

  it('ignores the home link while the app is running', () => {
    expect(resolveSystemUrl('app://', false)).toBe('');
  });

  it('gives each share a different route', () => {
    expect(resolveSystemUrl('app://expo-sharing', false)).not.toBe(
      resolveSystemUrl('app://expo-sharing', false),
    );
  });
});
