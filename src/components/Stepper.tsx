import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {layout, Row} from './Layout';

interface Props {
  /** What is being set, for the buttons' spoken names. */
  label: string;
  value: number;
  valueText: string;
  range: {min: number; max: number; step: number};
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  valueText,
  range,
  onChange,
}: Props): ReactNode {
  const {t} = useTranslation();
  const [hasMoved, setMoved] = useState(false);
  useAnnouncement(hasMoved ? valueText : undefined);
  function move(steps: number): void {
    setMoved(true);
    onChange(
      Math.max(
        range.min,
        Math.min(range.max, Number((value + steps * range.step).toFixed(2))),
      ),
    );
  }
  return (
    <Row>
      <IconButton
        icon="minus"
        label={t('common.decrease', {label})}
        disabled={value <= range.min}
        onPress={() => move(-1)}
      />
      <AppText
        accessibilityLiveRegion="polite"
        variant="strong"
        tone="time"
        centred
        style={layout.fill}>
        {valueText}
      </AppText>
      <IconButton
        icon="plus"
        label={t('common.increase', {label})}
        disabled={value >= range.max}
        onPress={() => move(1)}
      />
    </Row>
  );
}
