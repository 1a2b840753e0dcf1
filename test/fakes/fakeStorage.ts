/** In-memory storage. Every method is a `jest.fn`, so a test can count calls or inject a failure. */
export function createFakeStorage(initialValues: Record<string, string> = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getItem: jest.fn(async (key: string) => values.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    removeItem: jest.fn(async (key: string) => void values.delete(key)),
    getMany: jest.fn(async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    ),
    setMany: jest.fn(async (entries: Record<string, string>) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    ),
    removeMany: jest.fn(async (keys: string[]) => keys.forEach(key => values.delete(key))),
    getAllKeys: jest.fn(async () => [...values.keys()]),
  };
}
