import {
  countCharacters,
  createOptionalTextSchema,
  createRequiredTextSchema,
  isBlankText,
  normalizeMultilineText,
  normalizeText,
} from './text';

const titleSchema = createRequiredTextSchema({ maxLength: 100, blankMessage: 'Type a title.' });

function getMessages(text: string) {
  return titleSchema.safeParse(text).error?.issues.map((issue) => issue.message);
}

describe('normalizeText', () => {
  it('trims and collapses whitespace', () => {
    expect(normalizeText('  My   first\tvlog\u00A0\n')).toBe('My first vlog');
  });

  it('composes a combining accent', () => {
    expect(normalizeText('Cafe\u0301')).toBe('Caf\u00E9');
  });

  it('keeps the joiner inside an emoji', () => {
    expect(normalizeText('Ramen 👩🏽‍🍳')).toBe('Ramen 👩🏽‍🍳');
  });

  it('keeps markup as typed', () => {
    expect(normalizeText('Tips | <b>&"100%"</b>')).toBe('Tips | <b>&"100%"</b>');
  });
});

describe('normalizeMultilineText', () => {
  it('keeps line breaks and drops blank lines', () => {
    expect(normalizeMultilineText(' My  first \r\n\u200B\n\nvlog\n')).toBe('My first\nvlog');
  });
});

describe('isBlankText', () => {
  it.each(['', '  \t', '\u200B\u200D\uFEFF', '\u3164', '\uFE0F'])('is true for %j', (text) => {
    expect(isBlankText(text)).toBe(true);
  });

  it('is false for one visible character among invisible ones', () => {
    expect(isBlankText('\u200Ba ')).toBe(false);
  });
});

describe('countCharacters', () => {
  it('counts code points after normalization', () => {
    expect(countCharacters('  Cafe\u0301   🍜 ')).toBe(6);
  });
});

describe('text schemas', () => {
  it('accepts as many emoji as maxLength', () => {
    expect(getMessages('🍜'.repeat(100))).toBeUndefined();
  });

  it('rejects one character more than maxLength', () => {
    expect(getMessages('a'.repeat(101))).toEqual(['Use 100 characters or fewer.']);
  });

  it('rejects zero-width text as blank', () => {
    expect(getMessages('\u200B ')).toEqual(['Type a title.']);
  });

  it('rejects a control character', () => {
    expect(getMessages('My\u0000vlog')).toEqual([expect.stringContaining('hidden character')]);
  });

  it('outputs an empty string for blank optional text', () => {
    expect(createOptionalTextSchema({ maxLength: 300 }).parse(' \u200B')).toBe('');
  });
});
