import { createTokenError } from './tokenErrors';

it.each([
  [1, 'Pozostała 1 próba.', '1 attempt left.'],
  [2, 'Pozostały 2 próby.', '2 attempts left.'],
  [5, 'Pozostało 5 prób.', '5 attempts left.'],
  [0, 'wygeneruj nowy token.', 'generate a new token.'],
])('words %d remaining PIN attempts', (AvailableRetries, polishText, englishText) => {
  const error = createTokenError({ Status: { Code: 203 }, Envelope: { AvailableRetries } });
  expect(error.details.userMessage).toEqual({
    pl: expect.stringContaining(polishText),
    en: expect.stringContaining(englishText),
  });
});

it.each([
  [-1, null, 'invalidLogin'],
  [105, null, 'serverError'],
  [200, 'Token', 'invalidLogin'],
  [200, 'Class', 'unsupportedAccount'],
  [201, null, 'invalidLogin'],
  [202, null, 'invalidLogin'],
  [203, null, 'invalidLogin'],
  [204, null, 'invalidLogin'],
])('explains code %d with message %s as %s', (Code, Message, kind) => {
  expect(createTokenError({ Status: { Code, Message } })).toMatchObject({
    kind,
    details: { statusCode: Code, userMessage: { pl: expect.any(String) } },
  });
});
