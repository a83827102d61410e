import {useEffect, useState, useSyncExternalStore, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useCore} from '../../contexts/CoreContext';
import {turnBetween} from '../../model/geo';
import {isAligned} from '../../model/qibla';
import type {Store} from '../../services/store';
import {spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {layout} from '../Layout';

interface Props {
  heading: Store<number>;
  bearing: number;
}

/** How far to turn and which way, with a tick on reaching the qibla. */
export function TurnGuide({heading, bearing}: Props): ReactNode {
  const {t} = useTranslation();
  const {haptics} = useCore().device;
  const turn = useSyncExternalStore(heading.subscribe, () =>
    Math.round(turnBetween(heading.get(), bearing)),
  );
  const [facesQibla, setFacesQibla] = useState(false);
  if (isAligned(turn, facesQibla) !== facesQibla) {
    setFacesQibla(!facesQibla);
  }

  useEffect(() => {
    if (facesQibla) {
      haptics.tap();
      AccessibilityInfo.announceForAccessibility(t('qibla.aligned'));
    }
  }, [facesQibla, haptics, t]);

  const side = turn > 0 ? 'right' : 'left';
  return (
    <Card kind="tinted" style={[layout.row, styles.guide]}>
      <Icon name={facesQibla ? 'check-circle' : `rotate-${side}`} />
      <AppText variant="subtitle" tone="primary" style={layout.shrink}>
        {facesQibla
          ? t('qibla.aligned')
          : t(`qibla.turn.${side}`, {degrees: Math.abs(turn)})}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  guide: {alignSelf: 'center', maxWidth: '100%', paddingHorizontal: spacing.lg},
});
