import type { CSSProperties, ReactElement } from 'react';

import { colors } from '@/theme';

const MAX_PHONE_WIDTH = 600;

export function isDesktopWindow(): boolean {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads the app again in a phone-sized iframe, so that its window has a phone's dimensions. */
export function DesktopPreview(): ReactElement {
  return (
    <div style={pageStyle}>
      <iframe title="Thumbstamp" src={location.href} style={phoneStyle} />
    </div>
  );
}

const pageStyle: CSSProperties = {
  flex: 1,
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  background: colors.inverseSurface,
};

const phoneStyle: CSSProperties = {
  width: 390,
  height: 'min(844px, 100vh - 24px)',
  border: 'none',
  borderRadius: 36,
  background: colors.background,
};
