import { getInitials } from './text';

describe('getInitials', () => {
  it.each([
    ['Oslo Pokerklubb', 'OP'],
    ['Kristiansund og Nordmøre Kortklubb', 'KN'],
    ['  Åse   Øien ', 'ÅØ'],
    ['ingrid', 'I'],
    ['🍀 Klubben', '🍀K'],
  ])('of "%s" is %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
