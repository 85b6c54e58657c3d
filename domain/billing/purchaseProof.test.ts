import { deriveAccountToken } from './purchaseProof';

it('derives the account token that the stores already hold for a user', () => {
  expect(deriveAccountToken('owner')).toBe('aa3c1efb-dd50-5793-91e4-bfb8c6f11bb3');
});
