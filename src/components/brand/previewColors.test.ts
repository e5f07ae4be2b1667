import { calculateContrast } from '@/lib/color';

import { selectPreviewColors } from './previewColors';

it.each([[[]], [['#FFFFFF']], [['#000000', '#111111']], [['#FFFF00', '#FFFFFF', '#EEEEEE']]])(
  'keeps both headline lines readable for %j',
  (colors) => {
    const { background, firstLine, lastLine } = selectPreviewColors(colors);

    expect(calculateContrast(background, firstLine)).toBeGreaterThanOrEqual(4.5);
    expect(calculateContrast(background, lastLine)).toBeGreaterThanOrEqual(4.5);
  },
);
