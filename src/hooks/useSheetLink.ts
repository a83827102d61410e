import {useQuery} from '@tanstack/react-query';
import {useCore} from '../contexts/CoreContext';
import {useSettings} from '../contexts/SettingsContext';
import type {IsoMonth} from '../model/calendar';

/** The address of a month's printable sheet, unless the service makes none. */
export function useSheetLink(
  zone: string,
  month: IsoMonth,
): string | undefined {
  const {api} = useCore();
  const sheet = {
    path: '/prayer-times/sheet',
    params: {zone, month, lang: useSettings().language},
  };
  const {data: isLacking} = useQuery({
    queryKey: ['sheet'],
    queryFn: () => api.lacks(sheet),
    staleTime: 'static',
  });
  return isLacking ? undefined : api.urlOf(sheet);
}
