import { fireEvent, screen } from '@testing-library/react-native';

import type { Comparison } from '@/api/types';
import {
  buildComparison,
  buildGrade,
  buildThumbnailDetail,
  renderApp,
  setOnline,
  stubApi,
} from '@/test';

const B_WINS = buildComparison({
  winner: 'B',
  gradeA: buildGrade({ overall: 74, readability: 69 }),
});

async function renderResult(comparison: Comparison) {
  stubApi({
    'GET /comparisons/{id}': comparison,
    'GET /thumbnails/thumbnail-1': buildThumbnailDetail({ id: 'thumbnail-1' }),
    'GET /thumbnails/thumbnail-2': buildThumbnailDetail({ id: 'thumbnail-2' }),
  });
  const app = await renderApp(`/comparisons/${comparison.id}`);
  await screen.findByRole('button', { name: 'Compare more' });
  return app;
}

it('shows the winner, both scores and the criteria side by side', async () => {
  await renderResult(B_WINS);

  expect(screen.getByText('Option B wins by 11')).toBeOnTheScreen();
  expect(screen.getByLabelText('Option A, 74 out of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Option B, Winner, 85 out of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Text readability: A 69, B 92')).toBeOnTheScreen();
});

it("saves the winner's image", async () => {
  const { device } = await renderResult(B_WINS);

  fireEvent.press(screen.getByRole('button', { name: 'Save winner' }));

  await screen.findByText('Saved to Photos');
  expect(device.downloadFile.mock.calls[0]?.[0].url).toMatch(/thumbnail-2\.jpg$/);
});

it('offers to save either option after a tie', async () => {
  await renderResult(buildComparison({ winner: 'tie' }));

  expect(screen.getAllByRole('button', { name: /^Save [AB]$/ })).toHaveLength(2);
});

it('disables saving with its reason while offline', async () => {
  await renderResult(B_WINS);

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Save winner' })).toBeDisabled();
  expect(screen.getByText('Comparing and saving need a connection.')).toBeOnTheScreen();
});
