import { ParapetAccessibility } from '../../../modules/parapet-accessibility';
import type { Accessibility } from '../accessibility';

export const accessibility: Accessibility = {
  configureFeature: (featureName, configuration) =>
    ParapetAccessibility.configureFeature(
      featureName,
      configuration && JSON.stringify(configuration),
    ),
  getWindowSnapshot: async () =>
    JSON.parse((await ParapetAccessibility.getWindowSnapshot()) ?? 'null'),
  performGlobalAction: (action) => ParapetAccessibility.performGlobalAction(action),
};
