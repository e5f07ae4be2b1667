import type { ReactElement } from 'react';

import { FrameContext } from '@/components/navigation/Frame';
import { Root } from '@/Root';

import { getDevApiUrl } from './apiUrl';
import { browserDevice } from './device';
import { BrowserFrame } from './frames/BrowserFrame';
import { DesktopPreview, isDesktopWindow } from './frames/DesktopPreview';

export default function BrowserApp(): ReactElement {
  if (isDesktopWindow()) return <DesktopPreview />;
  return (
    <FrameContext value={BrowserFrame}>
      <Root apiUrl={getDevApiUrl(location.href)} device={browserDevice} />
    </FrameContext>
  );
}
