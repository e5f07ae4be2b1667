import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui';

import { PanelSection } from './PanelSection';

const STORAGE_KEY = 'thumbstamp.fontScale';
const FONT_SCALES = [1, 1.3, 1.6, 2];

/** Simulates the system's text size in the browser. A phone has its own setting. */
export function useStoredFontScale(): [number, (fontScale: number) => void] {
  const [fontScale, setFontScale] = useState(() =>
    Number(sessionStorage.getItem(STORAGE_KEY) ?? 1),
  );

  function storeFontScale(value: number): void {
    sessionStorage.setItem(STORAGE_KEY, String(value));
    setFontScale(value);
  }

  return [fontScale, storeFontScale];
}

interface FontScalePickerProps {
  value: number;
  onChange: (fontScale: number) => void;
}

export function FontScalePicker({ value, onChange }: FontScalePickerProps): ReactElement {
  return (
    <PanelSection title="Text size">
      {FONT_SCALES.map((fontScale) => (
        <Chip
          key={fontScale}
          label={`${fontScale * 100}%`}
          selected={fontScale === value}
          onPress={() => onChange(fontScale)}
        />
      ))}
    </PanelSection>
  );
}
