import { ParapetBrowsers } from '../../../modules/parapet-accessibility';
import type { Browsers } from '../browsers';

export const browsers: Browsers = {
  listBrowserPackages: () => ParapetBrowsers.listBrowserPackages(),
  openBlankPage: (packageName) => ParapetBrowsers.openBlankPage(packageName),
};
