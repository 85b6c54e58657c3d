import { createCallUrl, optionalPhoneNumberSchema } from './phoneNumber';

it.each([
  ['(415) 555-0142', 'tel:4155550142'],
  [' 415.555.0142 ', 'tel:4155550142'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['\u202a+1\u00a0(415)\u00a0555\u20110142\u202c', 'tel:+14155550142'],
])('dials "%s" as %s', (text, expectedUrl) => {
  expect(createCallUrl(optionalPhoneNumberSchema.parse(text))).toBe(expectedUrl);
});

it.each(['555', 'call the marina', '415 555 0142 or 0143', '4'.repeat(16)])(
  'rejects "%s"',
  text => {
    expect(optionalPhoneNumberSchema.safeParse(text).success).toBe(false);
  },
);

it('parses blank text as null', () => {
  expect(optionalPhoneNumberSchema.parse(' ')).toBeNull();
});
