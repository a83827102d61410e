import {useMemo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {glimpseOf, titleOf, type Readable} from '../../model/contentText';
import {spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Column} from '../Layout';
import {SectionTitle} from '../SectionTitle';

interface Props {
  item: Readable;
  /** A small green line above the title. */
  tag?: string;
  /** The passage shown is the one that matches this. */
  query?: string;
  onPress(): void;
}

/** A title with a glimpse of its text. */
export function TextCard({item, tag, query = '', onPress}: Props): ReactNode {
  const passage = useMemo(() => glimpseOf(item, query), [item, query]);
  return (
    <Card onPress={onPress} style={styles.card}>
      {tag ? (
        <AppText variant="tag" tone="primary">
          {tag}
        </AppText>
      ) : null}
      <AppText variant="strong" tone="title">
        {titleOf(item)}
      </AppText>
      <AppText variant="detail" tone="muted" numberOfLines={2}>
        {passage}
      </AppText>
    </Card>
  );
}

/** The same, under its group's heading when it is the group's first. */
export function HeadedCard({
  heading,
  ...card
}: Props & {heading?: string}): ReactNode {
  return (
    <Column>
      {heading && <SectionTitle title={heading} />}
      <TextCard {...card} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: 14},
});
