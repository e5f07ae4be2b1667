import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { renderWithProviders } from '@/test';

import { LegalLinks } from './LegalLinks';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

it("opens the build's privacy policy", () => {
  Constants.expoConfig!.extra = { privacyUrl: 'https://example.com/privacy' };
  const { device } = renderWithProviders(<LegalLinks />);

  fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));

  expect(device.openExternalPage).toHaveBeenCalledWith('https://example.com/privacy');
});

it('shows no link whose address the build lacks', () => {
  Constants.expoConfig!.extra = { privacyUrl: 'https://example.com/privacy' };

  renderWithProviders(<LegalLinks />);

  expect(screen.queryByRole('link', { name: 'Terms of use' })).toBeNull();
});
