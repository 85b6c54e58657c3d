import { INVITE_CODE_ALPHABET, inviteCodeSchema } from './inviteCode';

function getErrorMessage(text: string) {
  return inviteCodeSchema.safeParse(text).error?.issues[0].message;
}

it.each(['K7M4QX', 'k7m4qx', ' K7M 4QX\n', 'k7m-4qx', 'K7M–4QX', 'K7M\u00a04QX\u200b'])(
  'parses %j as K7M4QX',
  text => expect(inviteCodeSchema.parse(text)).toBe('K7M4QX'),
);

it.each(['', 'K7M4Q', 'K7M4QXX'])('names the length when it rejects %j', text => {
  expect(getErrorMessage(text)).toBe('A code has 6 letters and numbers.');
});

it('names a character that is outside the alphabet', () => {
  expect(getErrorMessage('k7m4ox')).toBe('Codes never contain “O”. Check that character.');
});

it('has no look-alike characters in its alphabet', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL2Z5S8BUV]/);
});
