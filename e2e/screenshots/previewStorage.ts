import type { Page } from '@playwright/test';

type StoreMethod = 'get' | 'getAllKeys' | 'put' | 'delete';

/** Creates the preview's IndexedDB database with `values` before the app opens it. */
export async function seedStorage(page: Page, values: Record<string, string>) {
  await page.addInitScript(initialValues => {
    const request = indexedDB.open('stillpour', 1);
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore('entries');
      Object.entries(initialValues).forEach(([key, value]) => store.add(value, key));
    };
  }, values);
}

/** Makes every call of `method` throw or never settle, now and after each page load. */
export async function injectStorageFault(page: Page, method: StoreMethod, mode: 'throw' | 'hang') {
  function replaceMethod(fault: { method: StoreMethod; mode: typeof mode }) {
    Reflect.set(IDBObjectStore.prototype, fault.method, () => {
      if (fault.mode === 'throw') {
        throw new Error(`Injected failure of IDBObjectStore.${fault.method}`);
      }
      return new Promise(() => {});
    });
  }
  await page.addInitScript(replaceMethod, { method, mode });
  await page.evaluate(replaceMethod, { method, mode });
}
