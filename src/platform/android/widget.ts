import { ParapetBackground } from '../../../modules/parapet-background';
import type { Widget } from '../widget';

export const widget: Widget = {
  setContent: (content) => ParapetBackground.setWidgetContent(JSON.stringify(content)),
};
