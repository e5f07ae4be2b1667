import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderWithProviders } from '@/test';

import { Icon, Screen, Text, TextField } from '.';

function setSystemFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

it.each([
  [1, 16],
  [1.5, 24],
  [2, 32],
  [3.5, 32],
])('at a system font scale of %d, body text has a size of %d', (fontScale, expectedSize) => {
  setSystemFontScale(fontScale);

  renderWithProviders(<Text>Body</Text>);

  expect(screen.getByText('Body')).toHaveStyle({ fontSize: expectedSize });
});

describe('at 200% text', () => {
  beforeEach(() => setSystemFontScale(2));

  it('keeps a heading above body text without doubling it', () => {
    renderWithProviders(<Text variant="heading">Heading</Text>);

    expect(screen.getByText('Heading')).toHaveStyle({ fontSize: 34 });
  });

  it('scales a size that a style overrides', () => {
    renderWithProviders(<Text style={{ fontSize: 10, lineHeight: 14 }}>Count</Text>);

    expect(screen.getByText('Count')).toHaveStyle({ fontSize: 20, lineHeight: 28 });
  });

  it('keeps the size of text that disallows scaling', () => {
    renderWithProviders(<Text allowFontScaling={false}>Fixed</Text>);

    expect(screen.getByText('Fixed')).toHaveStyle({ fontSize: 16 });
  });

  it("doubles the text of a screen's footer", () => {
    renderWithProviders(<Screen footer={<Text>Footer</Text>} />);

    expect(screen.getByText('Footer')).toHaveStyle({ fontSize: 32 });
  });

  it('doubles the text of a field', () => {
    renderWithProviders(<TextField label="Title" />);

    expect(screen.getByLabelText('Title')).toHaveStyle({ fontSize: 32 });
  });

  it('enlarges an icon by half', () => {
    renderWithProviders(<Icon name="close" size={20} />);

    expect(screen.UNSAFE_getByProps({ name: 'close', size: 30 })).toBeTruthy();
  });
});
