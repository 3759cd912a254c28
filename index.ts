// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';

import { createRootComponent } from './src/app/create-root-component';
import { createAndroidPlatform } from './src/platform/android/create-android-platform';
import { createServices } from './src/services/create-services';

const services = createServices(createAndroidPlatform());

registerRootComponent(createRootComponent(services));
