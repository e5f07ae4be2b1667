import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { FrameContext } from '@/components/navigation/Frame';
import { nativeDevice } from '@/device/native';
import { Root } from '@/Root';

import { getDevApiUrl } from './apiUrl';
import { PhoneFrame } from './frames/PhoneFrame';

export default function PhoneApp(): ReactElement {
  const apiUrl = getDevApiUrl(`http://${Constants.expoConfig?.hostUri}`);
  return (
    <FrameContext value={PhoneFrame}>
      <Root apiUrl={apiUrl} device={nativeDevice} />
    </FrameContext>
  );
}
