import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { ApiError } from '@/api/errors';
import { renderWithProviders, setOnline } from '@/test';

import { Button, ErrorCard, Screen, Sheet, showToast, Switch, TextField, ToastHost } from '.';

describe('Button', () => {
  it('ignores a press while loading', () => {
    const onPress = jest.fn();
    renderWithProviders(<Button label="Save" loading onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('gives its detail to screen readers as a hint', () => {
    renderWithProviders(<Button label="Re-grade" detail="Uses 1 grading" onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Re-grade' })).toHaveProp(
      'accessibilityHint',
      'Uses 1 grading',
    );
  });

  it('handles a press while dimmed', () => {
    const onPress = jest.fn();
    renderWithProviders(<Button label="Generate" dimmed onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Generate' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('Switch', () => {
  it('reports the opposite value on a press', () => {
    const onValueChange = jest.fn();
    renderWithProviders(<Switch label="Use elements" value onValueChange={onValueChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Use elements', checked: true }));

    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});

describe('TextField', () => {
  it('replaces the hint with the error', () => {
    renderWithProviders(<TextField label="Title" hint="Keep it short." error="Enter a title." />);

    expect(screen.getByRole('alert', { name: 'Enter a title.' })).toBeOnTheScreen();
    expect(screen.queryByText('Keep it short.')).toBeNull();
  });
});

describe('ErrorCard', () => {
  it('offers no Retry for a resource that no longer exists', () => {
    renderWithProviders(<ErrorCard error={new ApiError('not_found', '')} onRetry={jest.fn()} />);

    expect(screen.getByText("We couldn't find that")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe('Sheet', () => {
  it('dismisses the keyboard when it opens', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    renderWithProviders(
      <Sheet visible title="Mood" onClose={jest.fn()}>
        {null}
      </Sheet>,
    );

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('Screen', () => {
  it('shows the offline banner only while offline', () => {
    renderWithProviders(<Screen title="Settings" />);

    setOnline(false);
    expect(screen.getByRole('alert', { name: "You're offline." })).toBeOnTheScreen();

    setOnline(true);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('showToast', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('shows the message until its timeout', () => {
    renderWithProviders(<ToastHost />);

    act(() => showToast('Saved to Photos'));
    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(3000));
    expect(screen.queryByText('Saved to Photos')).toBeNull();
  });

  it('announces the message to screen readers', () => {
    showToast('Thumbnail deleted');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Thumbnail deleted');
  });
});
