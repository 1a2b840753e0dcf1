import { Linking } from 'react-native';

import type { MailLink } from '../types';

export const mailLink: MailLink = {
  openMailUrl: url => Linking.openURL(url),
};
