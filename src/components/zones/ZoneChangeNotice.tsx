import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateText} from '../../hooks/useDateText';
import {
  useChoosePlace,
  usePlace,
  usePlaces,
  useZones,
} from '../../hooks/usePlace';
import {addDays} from '../../model/calendar';
import {labelOf, pendingChange, type ZoneChange} from '../../model/place';
import {proposeSuccessor} from '../../model/zoneProposal';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {Hint} from '../Hint';

function Question({change}: {change: ZoneChange}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const text = useDateText();
  const choose = useChoosePlace(true);
  const {ending, from} = change;
  const {zones, isComplete} = useZones(from);
  const successor = isComplete ? proposeSuccessor(zones, ending) : undefined;
  return (
    <Card>
      <Hint
        icon="map-marker-alert-outline"
        message={t('zones.changes', {
          place: labelOf(ending),
          date: text.date(from),
        })}
      />
      {successor && (
        <>
          <AppText variant="detail">
            {t(successor.town ? 'zones.successorOfTown' : 'zones.successor', {
              town: successor.town?.name,
              code: successor.zone.code,
              name: successor.zone.name,
            })}
          </AppText>
          <Button
            label={t('zones.useCode', {code: successor.zone.code})}
            onPress={() => choose(successor)}
          />
        </>
      )}
      <Button
        kind="tinted"
        label={t('zones.chooseFromList')}
        onPress={() => navigation.navigate('ZonePicker', {from})}
      />
    </Card>
  );
}

/** Tells of a published change to the user's zone, and then of the move confirmed. */
export function ZoneChangeNotice(): ReactNode {
  const {t} = useTranslation();
  const text = useDateText();
  const change = pendingChange(usePlaces());
  const {validTo} = usePlace().zone;
  const from = validTo && addDays(validTo, 1);
  const next = usePlace(from);
  if (change) {
    return <Question change={change} />;
  }
  return from ? (
    <AppText variant="caption" tone="muted" centred>
      {t('zones.willMove', {place: labelOf(next), date: text.date(from)})}
    </AppText>
  ) : null;
}
