import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useBackKey} from '../../hooks/useBackKey';
import {groupBy, sortBy} from '../../model/lists';
import type {Place} from '../../model/place';
import {createPlaceSearch} from '../../model/placeSearch';
import type {Zone} from '../../model/zone';
import {Badge} from '../Badge';
import {Button} from '../Button';
import {NoMatches} from '../EmptyState';
import {layout, Row} from '../Layout';
import {List} from '../List';
import {RowCard} from '../RowCard';
import {SearchField} from '../SearchField';
import {SectionTitle} from '../SectionTitle';
import {Toolbar} from '../Toolbar';

interface Props {
  zones: Zone[];
  /** Listed in place of the states, until something is typed. */
  suggestions?: Place[];
  /** Above the states. */
  header?: ReactElement;
  onPick(place: Place): void;
}

/** States, then their zones, under a search of both and of towns. */
export function PlaceBrowser({
  zones,
  suggestions,
  header,
  onPick,
}: Props): ReactNode {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [state, setState] = useState<string>();
  useBackKey(state !== undefined, () => setState(undefined));
  const search = useMemo(() => createPlaceSearch(zones), [zones]);
  const states = useMemo(
    () =>
      groupBy(
        sortBy(zones, zone => zone.state + zone.code),
        zone => zone.state,
      ),
    [zones],
  );
  const isSearching = query.trim() !== '';
  const inState = state
    ? states.get(state)?.map((zone): Place => ({zone}))
    : undefined;
  const places = isSearching ? search(query) : (inState ?? suggestions);

  const stateHeader =
    state && !isSearching ? (
      <Row wraps style={layout.apart}>
        <SectionTitle title={state} />
        <Button
          kind="tinted"
          icon="chevron-left"
          label={t('zones.allStates')}
          onPress={() => setState(undefined)}
        />
      </Row>
    ) : undefined;

  return (
    <>
      <Toolbar>
        <SearchField
          label={t('zones.search')}
          value={query}
          onChange={setQuery}
        />
      </Toolbar>
      {places ? (
        <List
          key="places"
          items={places}
          keyOf={({zone, town}) => [zone.code, town?.name, town?.lat].join()}
          header={stateHeader}
          ListEmptyComponent={NoMatches}>
          {place => (
            <RowCard
              leading={<Badge of={place.town ? 'map-marker' : 'map-outline'} />}
              title={place.town?.name ?? place.zone.name}
              detail={`${place.zone.state} · ${place.zone.code}`}
              onPress={() => onPick(place)}
            />
          )}
        </List>
      ) : (
        <List
          key="states"
          items={[...states]}
          keyOf={([name]) => name}
          header={header}
          initialNumToRender={16}>
          {([name, {length}]) => (
            <RowCard
              title={name}
              detail={
                length === 1
                  ? t('zones.oneZone')
                  : t('zones.manyZones', {zones: length})
              }
              onPress={() => setState(name)}
            />
          )}
        </List>
      )}
    </>
  );
}
