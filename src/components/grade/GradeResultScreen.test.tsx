import { fireEvent, screen } from '@testing-library/react-native';

import type { Grade, ThumbnailDetail } from '@/api/types';
import { buildGrade, buildThumbnailDetail, renderApp, stubApi } from '@/test';

async function renderResult(grade: Grade, thumbnail: Partial<ThumbnailDetail> = {}) {
  stubApi({ 'GET /grades/{id}': grade, 'GET /thumbnails/{id}': buildThumbnailDetail(thumbnail) });
  await renderApp(`/grades/${grade.id}`);
  await screen.findByRole('button', { name: 'Share score card' });
}

it('shows the score, the letter, six bars and the advice', async () => {
  await renderResult(buildGrade());

  expect(screen.getByLabelText(/Overall score 85 out of 100/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Grade A')).toBeOnTheScreen();
  expect(screen.getAllByRole('meter')).toHaveLength(6);
  expect(screen.getByText('The headline is legible at feed size.')).toBeOnTheScreen();
  expect(screen.getByText('Add a face with a clear expression.')).toBeOnTheScreen();
});

it('reveals the note behind each score', async () => {
  const grade = buildGrade();
  await renderResult(grade);

  fireEvent.press(screen.getByRole('button', { name: 'Why these scores' }));

  for (const note of Object.values(grade.notes)) expect(screen.getByText(note)).toBeOnTheScreen();
});

it('says what brand consistency means without a brand note', async () => {
  await renderResult(buildGrade());

  expect(screen.getByText(/the image's own consistency/)).toBeOnTheScreen();
});

it('reads "About the same" within two points of the previous grade', async () => {
  const previous = buildGrade({ id: 'previous', overall: 83, createdAt: '2027-01-08T12:00:00Z' });

  await renderResult(buildGrade(), { grades: [buildGrade(), previous] });

  expect(screen.getByText('About the same')).toBeOnTheScreen();
});

it.each([
  ['generated', 1],
  ['uploaded', 0],
] as const)('offers Edit headline only if generated: %s', async (source, expectedCount) => {
  await renderResult(buildGrade(), { source });

  expect(screen.queryAllByRole('button', { name: /Edit headline/ })).toHaveLength(expectedCount);
});

it('says that a deleted grade is gone', async () => {
  await renderApp('/grades/deleted');

  expect(await screen.findByText("We couldn't find that")).toBeOnTheScreen();
});
