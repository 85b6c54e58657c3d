import { buildFix, buildUser, NOW } from '../../tests/support/builders';
import { buildSosAlert, SOS_FIX } from '../../tests/support/sosBuilders';
import { MINUTE_MS } from '../time';
import { createSosPush, describeSosEnd, formatSosTextMessage } from './sosMessages';

it.each([null, 'newer'])(
  'does not call an expired alert safe with supersededBy %s',
  supersededBy => {
    const { title, body } = describeSosEnd(buildSosAlert({ state: 'expired', supersededBy }));

    expect(`${title} ${body}`).not.toContain('safe');
  },
);

it('puts the note, boat and position in the push', () => {
  const { body } = createSosPush(buildSosAlert({ note: 'Engine out' }));

  expect(body).toBe("Engine out · Osprey · 37° 49.62' N, 122° 25.95' W");
});

it('gives the position and its age in the text message', () => {
  const text = formatSosTextMessage(buildUser(), null, buildFix(SOS_FIX), NOW + 2 * MINUTE_MS);

  expect(text).toContain("Position (2 min ago): 37° 49.62' N, 122° 25.95' W");
});

it('says in the text message that there is no position', () => {
  expect(formatSosTextMessage(buildUser(), null, null, NOW)).toContain('no position');
});
