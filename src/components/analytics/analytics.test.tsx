import { fireEvent, screen } from '@testing-library/react-native';

import type { AdvancedMetrics, Analytics } from '@/api/types';
import { buildGrade, buildThumbnail, renderApp, setOnline, stubApi } from '@/test';

const ADVANCED_METRICS: AdvancedMetrics = {
  winRate: 1 / 3,
  gradedThumbnailCount: 3,
  platforms: [{ platform: 'tiktok', average: 73, gradeCount: 3 }],
  styles: [{ styleId: 'food', average: 64, gradeCount: 2 }],
  monthlyActivity: [{ month: '2027-02', thumbnailCount: 1, gradeCount: 3 }],
  weakestCriteria: [
    { criterion: 'readability', average: 51 },
    { criterion: 'composition', average: 77 },
  ],
};

function buildAnalytics(scores: number[], advancedMetrics: AdvancedMetrics | null): Analytics {
  const buildRankedGrade = (overall: number) => ({
    ...buildGrade({ overall }),
    thumbnail: buildThumbnail(),
  });
  return {
    gradeCount: scores.length,
    trend: scores.map((overall, index) => ({
      overall,
      gradeCount: 1,
      createdAt: new Date(2020, 0, index + 1).toISOString(),
    })),
    bestGrade: buildRankedGrade(Math.max(...scores)),
    worstGrade: buildRankedGrade(Math.min(...scores)),
    advancedMetrics,
  };
}

async function renderAnalytics(scores: number[], advancedMetrics: AdvancedMetrics | null = null) {
  const api = stubApi({ 'GET /analytics': buildAnalytics(scores, advancedMetrics) });
  const app = await renderApp('/analytics');
  await screen.findByText('Scores are AI estimates, not real clicks.');
  return { api, ...app };
}

describe('Analytics', () => {
  it('invites the first grade when there is none', async () => {
    const app = await renderApp('/analytics');

    fireEvent.press(await screen.findByRole('button', { name: 'Grade a thumbnail' }));

    expect(app.getPathname()).toBe('/grade');
  });

  it('shows a single grade without a trend', async () => {
    await renderAnalytics([85]);

    expect(screen.getByText('Your first score')).toBeOnTheScreen();
    expect(screen.queryByText('Score trend')).toBeNull();
  });

  it("requests months in the device's time zone", async () => {
    const { api } = await renderAnalytics([85]);

    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    expect(api.getRequests('GET /analytics')[0].query).toEqual({ timeZone });
  });

  it('shows the best and lowest scores on any plan', async () => {
    await renderAnalytics([70, 58, 91]);

    expect(screen.getByText('Best · 91')).toBeOnTheScreen();
    expect(screen.getByText('Lowest · 58')).toBeOnTheScreen();
  });

  it('lets a screen reader step through the trend', async () => {
    await renderAnalytics([70, 58, 91]);
    const chart = screen.getByLabelText(
      'Score trend of 3 grades: from 70 to 91, lowest 58, highest 91',
    );

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: '58 · Jan 2, 2020' });
  });

  it('shows the advanced metrics to Pro', async () => {
    await renderAnalytics([70, 58, 91], ADVANCED_METRICS);

    expect(screen.getByLabelText(/^Win rate 33%: 1 of 3 thumbnails/)).toBeOnTheScreen();
    expect(screen.getByText('Text readability · 51')).toBeOnTheScreen();
    expect(await screen.findByLabelText('TikTok')).toHaveAccessibilityValue({ now: 73 });
    expect(screen.getByLabelText('Food')).toHaveAccessibilityValue({ now: 64 });
    expect(screen.getByLabelText('February: 1 thumbnail, 3 grades')).toBeOnTheScreen();
  });

  it('hides the blurred sample data from screen readers', async () => {
    await renderAnalytics([70, 58, 91]);

    expect(screen.getByText('Win rate', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText('Win rate')).toBeNull();
  });

  it('opens the Paywall from the locked sections', async () => {
    const app = await renderAnalytics([70, 58, 91]);

    fireEvent.press(screen.getByRole('button', { name: 'Upgrade to Pro' }));

    expect(app.getPathname()).toBe('/paywall');
    expect(app.getSearchParams()).toEqual({ reason: 'analytics' });
  });

  it('keeps the scores under the banner while offline', async () => {
    await renderAnalytics([70, 58, 91]);

    setOnline(false);

    expect(screen.getByText("You're offline. Showing saved scores.")).toBeOnTheScreen();
    expect(screen.getByText('Best · 91')).toBeOnTheScreen();
  });
});
