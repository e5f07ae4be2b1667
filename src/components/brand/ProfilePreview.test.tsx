import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders, setOnline } from '@/test';
import { buildProfile } from '@/test/brandFixtures';

import { RETRY_DELAY_MS } from './HeadlineSample';
import { ProfilePreview } from './ProfilePreview';

function renderPreview(): void {
  const profile = buildProfile({ colors: ['#08202E', '#FF9A4D'], fonts: ['anton', 'bangers'] });
  renderWithProviders(<ProfilePreview profile={profile} />);
}

function queryPart(testId: string) {
  return screen.queryByTestId(testId, { includeHiddenElements: true });
}

function failSample(): void {
  fireEvent(queryPart('headline-sample')!, 'error', { nativeEvent: { error: 'offline' } });
}

it("asks the server to draw the headline in the profile's colors and fonts", () => {
  renderPreview();

  const url = new URL(queryPart('headline-sample')?.props.source[0].uri);

  expect(url.pathname).toBe('/headline-sample');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    colors: '#08202E,#FF9A4D',
    fonts: 'anton,bangers',
  });
});

it('shows a placeholder for a headline that cannot load', () => {
  renderPreview();

  failSample();

  expect(queryPart('headline-placeholder')).not.toBeNull();
});

it('loads the headline again after a reconnect', () => {
  setOnline(false);
  renderPreview();
  failSample();

  setOnline(true);

  expect(queryPart('headline-sample')).not.toBeNull();
});

it('loads the headline again some time after a failure', () => {
  jest.useFakeTimers();
  renderPreview();
  failSample();

  act(() => jest.advanceTimersByTime(RETRY_DELAY_MS));

  expect(queryPart('headline-sample')).not.toBeNull();
});
