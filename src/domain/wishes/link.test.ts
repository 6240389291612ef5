import { MAX_LINK_LENGTH } from '../limits';
import { getLinkHost, normalizeLink } from './link';

describe('normalizeLink', () => {
  it.each([
    'https://shop.example.com/a?b=1&c=%20#d',
    'http://shop.example.com',
    'https://shop.example.com?next=https://other.example/@me',
    'https://user:secret@shop.example.com/',
    'https://ja.example.org/wiki/東京',
    'http://nas:5000',
    'http://192.0.2.1/a',
    'http://[2001:db8::1]:8080/a',
  ])('keeps %j', (link) => {
    expect(normalizeLink(link)).toBe(link);
  });

  it.each([
    'shop.example.com/a',
    'shop.example.com:8080/a',
    'bücher.example/ä',
    '例え.テスト/商品',
    '예시.테스트',
    'xn--bcher-kva.example',
  ])('prefixes the bare host in %j with https://', (text) => {
    expect(normalizeLink(text)).toBe(`https://${text}`);
  });

  it('trims surrounding whitespace', () => {
    expect(normalizeLink('\u3000https://a.example\n')).toBe('https://a.example');
  });

  it('lower-cases only the scheme', () => {
    expect(normalizeLink('Https://a.example/Path')).toBe('https://a.example/Path');
  });

  it.each([
    ...['', 'bike shop', 'camera', 'camera.', '12.50', 'me@a.example', '//a.example'],
    ...['ftp://a.example', 'javascript:alert(1)', 'mailto:me@a.example', 'tel:123', 'file:///a'],
    ...['https://', 'https:///a', 'https:/a.example', 'https://https://a.example', 'https://.'],
    ...[
      'https://a..example',
      'https://a.example:65536',
      'https://a.example:x',
      'http://192.0.2.256',
    ],
    ...['https://a\u3000b.example', 'https://a.example/b c', 'https://a.example/\u0000'],
    ...['https://a.example\\@b.example', 'https://a<b.example', 'https://a\u200b.example'],
  ])('rejects %j', (text) => {
    expect(normalizeLink(text)).toBeNull();
  });

  it('accepts a link of MAX_LINK_LENGTH characters', () => {
    const link = 'https://a.example/'.padEnd(MAX_LINK_LENGTH, 'x');
    expect(normalizeLink(link)).toBe(link);
  });

  it('counts the added scheme toward MAX_LINK_LENGTH', () => {
    expect(normalizeLink('a.example/'.padEnd(MAX_LINK_LENGTH, 'x'))).toBeNull();
  });
});

describe('getLinkHost', () => {
  it.each([
    ['https://WWW.Example.com/a', 'example.com'],
    ['https://shop.example.com:8080?a=1', 'shop.example.com'],
    ['https://bank.example@other.example/', 'other.example'],
    ['https://social.example/@me', 'social.example'],
    ['https://bücher.example', 'bücher.example'],
  ])('maps %j to %j', (link, expected) => {
    expect(getLinkHost(link)).toBe(expected);
  });
});
