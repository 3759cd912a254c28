import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  shareFile: (path, mimeType) =>
    shareAsync(`file://${path.split('/').map(encodeURIComponent).join('/')}`, { mimeType }),
};
