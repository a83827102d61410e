import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {themed} from '../../contexts/ThemeContext';
import {distanceText} from '../../model/mosqueSearch';
import {labelOf, type Place} from '../../model/place';
import type {Proposal} from '../../model/zoneProposal';
import {radii, spacing} from '../../utils/theme';
import {AppDialog} from '../AppDialog';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Column, layout} from '../Layout';
import {Touchable} from '../Touchable';

interface Props {
  /** Nearest first. */
  proposals: Proposal[];
  onConfirm(place: Place): void;
  onClose(): void;
}

export function ZoneProposalDialog({
  proposals,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const [chosen, setChosen] = useState(0);
  return (
    <AppDialog
      title={t('zones.confirmTitle')}
      body={t('zones.confirmBody')}
      confirmLabel={t('zones.confirm')}
      onConfirm={() => onConfirm(proposals[chosen])}
      onClose={onClose}>
      <Column role="radiogroup" aria-label={t('zones.title')}>
        {proposals.map((proposal, index) => (
          <Touchable
            key={proposal.zone.code}
            role="radio"
            aria-checked={index === chosen}
            onPress={() => setChosen(index)}
            style={[
              layout.row,
              styles.option,
              index === chosen && styles.chosen,
            ]}>
            <Icon
              name={index === chosen ? 'radiobox-marked' : 'radiobox-blank'}
            />
            <View style={layout.fill}>
              <AppText variant="strong" tone="title">
                {labelOf(proposal)}
              </AppText>
              <AppText variant="detail">{`${proposal.zone.state} · ${distanceText(proposal.distanceM)}`}</AppText>
              {index === chosen && (
                <AppText variant="caption">{proposal.zone.name}</AppText>
              )}
            </View>
          </Touchable>
        ))}
      </Column>
      <AppText variant="caption" tone="muted">
        {t('zones.malaysiaOnly')}
      </AppText>
    </AppDialog>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    option: {
      gap: spacing.sm,
      padding: 10,
      borderRadius: radii.lg,
      borderWidth: 2,
      borderColor: colors.divider,
    },
    chosen: {borderColor: colors.ring, backgroundColor: colors.surface},
  }),
);
