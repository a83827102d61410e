import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocation} from '../../hooks/useLocation';
import type {IsoDate} from '../../model/calendar';
import type {Place} from '../../model/place';
import {proposeZones, type Proposal} from '../../model/zoneProposal';
import {Button} from '../Button';
import {Hint} from '../Hint';
import {Column} from '../Layout';
import {LocationHint} from '../LocationHint';
import {PlaceBrowser} from './PlaceBrowser';
import {ZoneProposalDialog} from './ZoneProposalDialog';
import {ZonesGate} from './ZonesGate';

interface Props {
  from?: IsoDate;
  intro?: ReactNode;
  onPick(place: Place): void;
}

/** Picks a zone from the list, or by location once the user confirms it. */
export function ZoneChooser({from, intro, onPick}: Props): ReactNode {
  const {t} = useTranslation();
  const location = useLocation('onPress');
  const [proposals, setProposals] = useState<Proposal[]>();
  const close = (): void => setProposals(undefined);
  return (
    <>
      <ZonesGate from={from}>
        {zones => (
          <PlaceBrowser
            zones={zones}
            onPick={onPick}
            header={
              <Column gap="md">
                {intro}
                <Button
                  icon="crosshairs-gps"
                  label={t('location.use')}
                  isBusy={location.isBusy}
                  onPress={() =>
                    location
                      .ask()
                      .then(position =>
                        setProposals(position && proposeZones(zones, position)),
                      )
                  }
                />
                <LocationHint problem={location.problem} />
                {proposals?.length === 0 && (
                  <Hint icon="earth" message={t('zones.tooFar')} />
                )}
              </Column>
            }
          />
        )}
      </ZonesGate>
      {proposals?.[0] && (
        <ZoneProposalDialog
          proposals={proposals}
          onClose={close}
          onConfirm={place => {
            close();
            onPick(place);
          }}
        />
      )}
    </>
  );
}
