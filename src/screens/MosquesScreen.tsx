import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../components/Badge';
import {Chips} from '../components/Chips';
import {EmptyState, Loading} from '../components/EmptyState';
import {Hint} from '../components/Hint';
import {IconButton} from '../components/IconButton';
import {Column} from '../components/Layout';
import {List} from '../components/List';
import {LocationHint} from '../components/LocationHint';
import {MosqueMap} from '../components/mosques/MosqueMap';
import {SearchOrigin} from '../components/mosques/SearchOrigin';
import {RowCard} from '../components/RowCard';
import {Screen} from '../components/Screen';
import {useLocation} from '../hooks/useLocation';
import {useMosques} from '../hooks/useMosques';
import {usePlace} from '../hooks/usePlace';
import {
  DEFAULT_RADIUS_M,
  directionTo,
  distanceText,
  RADII_M,
} from '../model/mosqueSearch';
import {positionOf} from '../model/place';
import type {ScreenProps} from '../types/navigation';

const RADIUS_OPTIONS = RADII_M.map(value => ({
  value,
  label: `${value / 1000} km`,
}));

export function MosquesScreen({
  navigation,
  route,
}: ScreenProps<'Mosques'>): ReactNode {
  const {t} = useTranslation();
  const [radiusM, setRadius] = useState(DEFAULT_RADIUS_M);
  const location = useLocation('onOpen');
  const saved = usePlace();
  const picked = route.params?.around;
  const position = picked ? undefined : location.position;
  const origin = position ?? positionOf(picked ?? saved);
  const {items, isOffline, isFetching, refresh} = useMosques(origin, radiusM);
  const mosques = items ?? [];
  const wider = RADIUS_OPTIONS.find(({value}) => value > radiusM);

  const open = (index: number): void =>
    navigation.navigate('Mosque', {
      mosque: mosques[index],
      number: index + 1,
      origin,
    });
  const locate = (): unknown =>
    location
      .ask()
      .then(found => found && navigation.setParams({around: undefined}));
  const none = isOffline ? null : (
    <EmptyState
      icon="mosque"
      title={t(wider ? 'mosques.widen' : 'mosques.noneAtWidest')}
      action={
        wider && {
          label: t('mosques.searchWithin', {radius: wider.label}),
          onPress: () => setRadius(wider.value),
        }
      }
    />
  );

  return (
    <Screen
      title={t('mosques.title')}
      actions={
        <IconButton
          icon="crosshairs-gps"
          label={t('location.use')}
          isBusy={location.isBusy}
          onPress={locate}
        />
      }>
      <List
        items={mosques}
        keyOf={({id}) => id}
        onRefresh={refresh}
        initialNumToRender={5}
        ListEmptyComponent={isFetching ? <Loading /> : none}
        header={
          <Column>
            <Chips
              label={t('mosques.radius')}
              arrangement="centre"
              options={RADIUS_OPTIONS}
              selected={radiusM}
              onSelect={setRadius}
            />
            <LocationHint problem={location.problem} />
            {isOffline && (
              <Hint
                icon="cloud-off-outline"
                message={t('mosques.failed')}
                action={{label: t('common.retry'), onPress: refresh}}
              />
            )}
            {items?.length !== 0 && (
              <MosqueMap
                origin={origin}
                radiusM={radiusM}
                mosques={mosques}
                onPick={open}
              />
            )}
            <SearchOrigin place={position ? undefined : (picked ?? saved)} />
          </Column>
        }>
        {(mosque, index) => (
          <RowCard
            leading={<Badge of={index + 1} />}
            title={mosque.name}
            detail={`${distanceText(mosque.distanceM)} · ${t(`direction.${directionTo(origin, mosque)}`)}`}
            onPress={() => open(index)}
          />
        )}
      </List>
    </Screen>
  );
}
