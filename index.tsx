import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { nativeDevice } from '@/device/native';
import { Root } from '@/Root';

function App(): ReactElement {
  return <Root apiUrl={Constants.expoConfig?.extra?.apiUrl} device={nativeDevice} />;
}

registerRootComponent(App);
