import Share from 'react-native-share';

import type { ShareSheet } from '../types';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
