import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {useContext, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themed, useTheme} from '../contexts/ThemeContext';
import {spacing, TOUCH_SIZE} from '../utils/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {layout, Row} from './Layout';
import {MiniPlayer} from './player/MiniPlayer';

interface Props {
  title: string;
  /** A tab's button at the header's left, where other screens go back. */
  leading?: ReactNode;
  /** Buttons at the header's right. */
  actions?: ReactNode;
  /** The screen has the controls of what is playing, so it needs no small bar. */
  showsPlayer?: boolean;
}

/** A centred title with a square back button, over content kept clear of the phone's bars. */
export function Screen({
  title,
  leading,
  actions,
  showsPlayer,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width} = useTheme();
  const navigation = useNavigation();
  const {key} = useRoute();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isFirst = useNavigationState(state => state.routes[0].key === key);

  const clear = {
    paddingTop: top,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View style={[styles.screen, clear]}>
      <View style={styles.rule}>
        <Row style={[layout.column, styles.header]}>
          <Row style={styles.side}>
            {isTab || isFirst ? (
              leading
            ) : (
              <IconButton
                icon="chevron-left"
                label={t('common.back')}
                onPress={navigation.goBack}
              />
            )}
          </Row>
          <AppText
            role="heading"
            variant="title"
            tone="title"
            centred
            maxScale={width / 320}
            numberOfLines={2}
            style={styles.title}>
            {title}
          </AppText>
          <Row style={styles.side}>{actions}</Row>
        </Row>
      </View>
      <View style={layout.fill}>{children}</View>
      {!isTab && !showsPlayer && <MiniPlayer />}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    rule: {borderBottomWidth: 1, borderBottomColor: colors.divider},
    header: {minHeight: 64, paddingHorizontal: 12, paddingVertical: spacing.xs},
    title: {flex: 1, minWidth: 0},
    side: {minWidth: TOUCH_SIZE},
  }),
);
