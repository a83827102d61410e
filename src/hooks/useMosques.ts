import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useCore} from '../contexts/CoreContext';
import type {Position} from '../model/geo';
import type {NearbyMosque} from '../model/mosque';
import {blurredQuery, mosquesWithin} from '../model/mosqueSearch';
import {fetchMosques} from '../services/api/mosques';
import type {ListResult} from './useContent';

export function useMosques(
  {lat, lon}: Position,
  radiusM: number,
): ListResult<NearbyMosque> {
  const {api} = useCore();
  const query = blurredQuery({lat, lon}, radiusM);
  const {data, isError, isFetching, refetch} = useQuery({
    queryKey: ['mosques', query],
    queryFn: () => fetchMosques(api, query),
  });
  const items = useMemo(
    () => data && mosquesWithin(data, {lat, lon}, radiusM),
    [data, lat, lon, radiusM],
  );
  return {
    items,
    isWhole: true,
    isFetching,
    isOffline: isError,
    refresh: () => refetch(),
  };
}
