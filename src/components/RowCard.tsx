import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Card, type CardProps} from './Card';
import {Icon} from './Icon';
import {layout} from './Layout';

interface Props extends Omit<CardProps, 'children'> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

/** The row of most lists. */
export function RowCard({
  title,
  detail,
  leading,
  trailing,
  style,
  ...card
}: Props): ReactNode {
  return (
    <Card style={[layout.row, styles.row, style]} {...card}>
      {leading}
      <View style={layout.fill}>
        <AppText variant="strong" tone="title">
          {title}
        </AppText>
        {detail ? (
          <AppText
            variant="detail"
            tone={card.kind === 'tinted' ? 'body' : 'muted'}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (card.onPress && <Icon name="chevron-right" tone="muted" />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {gap: 12, paddingVertical: 12, paddingHorizontal: 14, minHeight: 56},
});
