import { createFileName } from './fileName';

it.each([
  ['My first vlog', 'my-first-vlog-1a2b3c4d.jpg'],
  ['Café 🍜 nights', 'cafe-nights-1a2b3c4d.jpg'],
  ['../Tips | <b>"100%"</b>', 'tips-b-100-b-1a2b3c4d.jpg'],
  ['W'.repeat(60), `${'w'.repeat(40)}-1a2b3c4d.jpg`],
  ['東京で朝ごはん', 'thumbnail-1a2b3c4d.jpg'],
  [undefined, 'thumbnail-1a2b3c4d.jpg'],
])('names the file for title %s', (title, expectedName) => {
  expect(createFileName(title, '1a2b3c4d-0000-4000-8000-000000000000', 'jpg')).toBe(expectedName);
});
