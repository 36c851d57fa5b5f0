import { splitAtLinks } from './links';

function findLinks(text: string): string[] {
  return splitAtLinks(text)
    .filter(({ isLink }) => isLink)
    .map((segment) => segment.text);
}

describe('splitAtLinks', () => {
  it.each([
    ['See https://klubb.example/regler.', 'https://klubb.example/regler'],
    ['(https://klubb.example/a?b=1&c=2)', 'https://klubb.example/a?b=1&c=2'],
    ['Påmelding:\nhttps://klubb.example/påmelding, takk', 'https://klubb.example/påmelding'],
    ['Https://klubb.example', 'Https://klubb.example'],
  ])('finds the link in %j', (text, expectedLink) => {
    expect(findLinks(text)).toEqual([expectedLink]);
  });

  it.each([
    'http://klubb.example',
    'klubb.no',
    'tel:12345678',
    'klover://join/AB12CD34',
    'https://',
  ])('leaves %j as plain text', (text) => {
    expect(findLinks(text)).toEqual([]);
  });

  it('keeps every character of the text', () => {
    const text = '🃏 https://a.example og klubb.no\n\nhttps://b.example/ø 🎉';

    expect(
      splitAtLinks(text)
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text);
  });
});
