/** Keeps a setting such as "22 clicks" on one line with a no-break space. */
export function formatGrindSetting(grindSetting: string): string {
  return grindSetting.replace(/(\d) /, '$1\u00a0');
}
