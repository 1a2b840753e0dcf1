import { useAppSelector } from './storeHooks';

/** The local date as YYYY-MM-DD. It follows midnight and a change of time zone. */
export function useToday(): string {
  return useAppSelector(state => state.device.today);
}
