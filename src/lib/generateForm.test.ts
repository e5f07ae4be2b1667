import type { Thumbnail } from '@/api/types';
import { buildConfig, buildThumbnail } from '@/test/fixtures';

import { buildRepeatRequest, isSameRequest, type KeptHeadline } from './generateForm';

const config = buildConfig();
const LONG_TITLE = 'I spent thirty days alone in the Alps with no phone';

it.each<[string, Partial<Thumbnail>, KeptHeadline]>([
  ['an unedited headline', {}, {}],
  ['edited text', { headline: 'Day one' }, { headline: 'Day one' }],
  ['a moved headline', { headlinePosition: 'top' }, { headlinePosition: 'top' }],
  [
    'a long title drawn whole',
    { title: LONG_TITLE, headline: LONG_TITLE },
    { headline: LONG_TITLE },
  ],
  ['a removed headline', { headline: '' }, { headline: '' }],
  ['a headline that no font covers', { headline: '', headlineOmitted: true }, {}],
])('repeats only what the user changed for %s', (_name, overrides, expected) => {
  const { headline, headlinePosition } = buildRepeatRequest(buildThumbnail(overrides), config);

  expect({ headline, headlinePosition }).toEqual(expected);
});

it('tells requests apart by their headline', () => {
  const request = buildRepeatRequest(buildThumbnail(), config);

  expect(isSameRequest(request, { ...request, headline: '' })).toBe(false);
});
