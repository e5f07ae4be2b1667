import { emailSchema, parseCodeInput } from './signIn';

describe('emailSchema', () => {
  it.each([
    [' Ana@Example.COM ', 'ana@example.com'],
    ['\u202Aana@example.com\u202C', 'ana@example.com'],
    ["o'neil+vlog@mail.example.co.uk", "o'neil+vlog@mail.example.co.uk"],
  ])('normalizes %j', (text, expected) => {
    expect(emailSchema.parse(text)).toBe(expected);
  });

  it.each(['', 'ana', 'ana@example', 'ana@example,com', 'ana@example..com', 'a na@example.com'])(
    'rejects %j',
    (text) => {
      expect(emailSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('parseCodeInput', () => {
  it.each([
    ['a typed digit', '123', '12', '123'],
    ['a deletion', '12', '123', '12'],
    ['a letter', '12a', '12', '12'],
    ['a seventh digit', '1234567', '123456', '123456'],
    ['a pasted code with a space', '123 456', '', '123456'],
    ['a pasted sentence', 'For 10 minutes, your code is 123456.', '', '123456'],
    ['a code pasted after digits', '99123456', '99', '123456'],
    ['a code autofilled over its own prefix', '123456', '12', '123456'],
    ['Arabic-Indic digits', '١٢٣٧٩٠', '', '123790'],
    ['a typed Devanagari digit', '12९', '12', '129'],
    ['full-width digits', '１２３４５６', '', '123456'],
  ])('handles %s', (_, text, previousCode, expected) => {
    expect(parseCodeInput(text, previousCode)).toBe(expected);
  });
});
