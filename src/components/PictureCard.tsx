import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../utils/theme';
import {AppText} from './AppText';
import {Card, type CardProps} from './Card';
import {Column, layout} from './Layout';
import {Picture} from './Picture';

interface Props extends Pick<CardProps, 'onPress' | 'style'> {
  uri?: string;
  ratio: number;
  title: string;
  detail: string;
}

/** A picture with its title beneath, for feeds and grids. */
export function PictureCard({
  uri,
  ratio,
  title,
  detail,
  onPress,
  style,
}: Props): ReactNode {
  return (
    <Card onPress={onPress} style={[layout.grow, styles.card, style]}>
      <Picture uri={uri} ratio={ratio} />
      <Column gap="xs" style={styles.words}>
        <AppText variant="strong" tone="title">
          {title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 6},
  words: {paddingHorizontal: 6, paddingBottom: spacing.sm},
});
