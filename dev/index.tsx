import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// The native adapters fail at import in a browser, so only one of the two apps is loaded.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { default: App } = Platform.OS === 'web' ? require('./BrowserApp') : require('./PhoneApp');

registerRootComponent(App);
