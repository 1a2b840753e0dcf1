import type { AppLifecycle } from '../../src/services/types';

export const appLifecycle: AppLifecycle = {
  isForeground: () => !document.hidden,
  addForegroundListener(listener) {
    const handleChange = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
};
