import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test';

import { Touchable } from './Touchable';

beforeEach(() => jest.useFakeTimers());

it.each([
  { role: 'button', intervalMs: 100, expectedCount: 1 },
  { role: 'button', intervalMs: 300, expectedCount: 2 },
  { role: 'checkbox', intervalMs: 100, expectedCount: 2 },
] as const)(
  'handles $expectedCount of 2 presses on a $role that are $intervalMs ms apart',
  ({ role, intervalMs, expectedCount }) => {
    const onPress = jest.fn();
    renderWithProviders(<Touchable role={role} onPress={onPress} />);

    fireEvent.press(screen.getByRole(role));
    jest.advanceTimersByTime(intervalMs);
    fireEvent.press(screen.getByRole(role));

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);

it('handles a quick second press that follows a press on another button', () => {
  const onPress = jest.fn();
  renderWithProviders(
    <>
      <Touchable aria-label="Open" onPress={onPress} />
      <Touchable aria-label="Close" />
    </>,
  );

  ['Open', 'Close', 'Open'].forEach((name) =>
    fireEvent.press(screen.getByRole('button', { name })),
  );

  expect(onPress).toHaveBeenCalledTimes(2);
});
