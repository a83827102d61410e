import {useNavigation} from '@react-navigation/native';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {themed} from '../../contexts/ThemeContext';
import type {BookmarkEntry} from '../../hooks/useBookmarks';
import {radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {layout} from '../Layout';
import {sectionIcons} from '../sectionIcons';
import {Touchable} from '../Touchable';
import {detailRoutes} from './detailRoutes';

const SECTIONS = {
  qa: 'Questions',
  supplication: 'Supplications',
  book: 'Books',
} as const;
const SWIPE_TO_DELETE = 80;

interface Props extends BookmarkEntry {
  onDelete(): void;
}

export function BookmarkRow({
  bookmark,
  title,
  isGone,
  onDelete,
}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  // A mouse ends a swipe with a click, which must not open the item.
  const isSwiping = useRef(false);
  const section = SECTIONS[bookmark.kind];
  const underlay = (): ReactNode => (
    <View style={styles.underlay}>
      <Icon name="trash-can-outline" tone="onPrimary" />
    </View>
  );

  return (
    <Swipeable
      rightThreshold={SWIPE_TO_DELETE}
      renderRightActions={underlay}
      containerStyle={styles.unclipped}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={onDelete}>
      <Card style={[layout.row, styles.card]}>
        <Touchable
          onPress={() =>
            isSwiping.current ||
            navigation.navigate(detailRoutes[section], {id: bookmark.refId})
          }
          style={[layout.row, layout.fill, styles.item]}>
          <Badge of={sectionIcons[section]} />
          <View style={layout.fill}>
            <AppText variant="strong" tone={isGone ? 'muted' : 'title'}>
              {title}
            </AppText>
            <AppText variant="detail" tone={isGone ? 'error' : 'muted'}>
              {t(isGone ? 'state.gone' : `section.${section}`)}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          kind="plain"
          tone="muted"
          icon="trash-can-outline"
          label={t('common.deleteNamed', {name: title})}
          onPress={() => isSwiping.current || onDelete()}
        />
      </Card>
    </Swipeable>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    unclipped: {overflow: 'visible'},
    card: {padding: 0, paddingRight: spacing.xs, gap: 0},
    item: {gap: 12, padding: 12, paddingRight: 0},
    underlay: {
      flex: 1,
      margin: 1,
      paddingRight: spacing.lg,
      alignItems: 'flex-end',
      justifyContent: 'center',
      borderRadius: radii.lg,
      backgroundColor: colors.error,
    },
  }),
);
