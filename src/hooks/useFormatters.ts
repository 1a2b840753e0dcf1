import type { Formatters } from '../i18n/formatters';
import { selectFormatters } from '../store/localeSelectors';
import { useAppSelector } from './storeHooks';

export function useFormatters(): Formatters {
  return useAppSelector(selectFormatters);
}
