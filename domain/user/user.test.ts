import { NOW } from '../../tests/support/builders';
import { emailFormSchema } from './credentials';
import { hasPlus, profileFormSchema } from './user';

describe('profileFormSchema', () => {
  it('collapses whitespace in a name', () => {
    expect(
      profileFormSchema.parse({ displayName: '  Sam \n Carter ', boatName: '' }).displayName,
    ).toBe('Sam Carter');
  });

  it('converts a blank boat name to null', () => {
    expect(profileFormSchema.parse({ displayName: 'Sam', boatName: '  ' }).boatName).toBeNull();
  });

  it.each([
    [1, false],
    [2, true],
    [30, true],
    [31, false],
  ])('validates a name of %d characters as %s', (length, isValid) => {
    expect(
      profileFormSchema.safeParse({ displayName: 'S'.repeat(length), boatName: '' }).success,
    ).toBe(isValid);
  });
});

it('normalizes the case and spaces of an email', () => {
  expect(emailFormSchema.parse({ email: ' Sam@Example.COM ' }).email).toBe('sam@example.com');
});

describe('hasPlus', () => {
  it('is true before planExpiresAt', () => {
    expect(hasPlus({ plan: 'plus', planExpiresAt: NOW + 1 }, NOW)).toBe(true);
  });

  it('is false from planExpiresAt on', () => {
    expect(hasPlus({ plan: 'plus', planExpiresAt: NOW }, NOW)).toBe(false);
  });
});
