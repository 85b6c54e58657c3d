import { MINUTE_MS } from '../../domain/time';
import { consumeRateLimit } from '../../functions/src/core/rateLimit';
import { NOW } from '../support/builders';
import { setUpServerContext } from '../support/serverContext';

const { firestore } = setUpServerContext();
const LIMIT = { name: 'test', maxAttempts: 1, windowMs: 10 * MINUTE_MS, message: 'Too many.' };

beforeEach(() => consumeRateLimit(firestore, 'owner', LIMIT, NOW));

it('refuses an attempt above the limit and names the delay', async () => {
  await expect(consumeRateLimit(firestore, 'owner', LIMIT, NOW + MINUTE_MS)).rejects.toThrow(
    'Too many. Try again in 9 min.',
  );
});

it('accepts an attempt after the window', async () => {
  await expect(
    consumeRateLimit(firestore, 'owner', LIMIT, NOW + 10 * MINUTE_MS),
  ).resolves.toBeUndefined();
});

it('counts each user separately', async () => {
  await expect(consumeRateLimit(firestore, 'stranger', LIMIT, NOW)).resolves.toBeUndefined();
});
