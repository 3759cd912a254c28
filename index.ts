// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { AppRegistry } from 'react-native';

import { createOverlayComponent } from './src/app/create-overlay-component';
import { createRootComponent } from './src/app/create-root-component';
import { createAndroidPlatform } from './src/platform/android/create-android-platform';
import { OVERLAY_COMPONENT_NAME } from './src/platform/overlay';
import { createServices } from './src/services/create-services';

const services = createServices(createAndroidPlatform());
const OverlayRoot = createOverlayComponent(services);

registerRootComponent(createRootComponent(services));
AppRegistry.registerComponent(OVERLAY_COMPONENT_NAME, () => OverlayRoot);
