export function createFakeAppLifecycle() {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isInForeground = true;
  return {
    setForeground(isForeground: boolean) {
      isInForeground = isForeground;
      listeners.forEach(listener => listener(isForeground));
    },
    isForeground: () => isInForeground,
    addForegroundListener(listener: (isForeground: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
