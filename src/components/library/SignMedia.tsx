import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCore} from '../../contexts/CoreContext';
import {themed, useTheme} from '../../contexts/ThemeContext';
import type {GlossaryTerm} from '../../model/content';
import {isVideo} from '../../model/contentText';
import {radii} from '../../utils/theme';
import {Button} from '../Button';
import {Hint} from '../Hint';
import {layout, Row} from '../Layout';
import {Picture} from '../Picture';

const RATIO = 4 / 3;

/** A term's sign: a picture, or a looping video that can be paused and slowed. */
export function SignMedia({term, mediaUrl}: GlossaryTerm): ReactNode {
  const {t} = useTranslation();
  const {VideoView} = useCore().device.views;
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [isPaused, setPaused] = useState(useTheme().reducesMotion);
  const [isSlow, setSlow] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const label = t('glossary.signFor', {term});

  if (!isVideo(mediaUrl)) {
    return (
      <Picture
        uri={mediaUrl}
        ratio={RATIO}
        fit="contain"
        label={label}
        style={styles.frame}
      />
    );
  }
  if (hasFailed) {
    return (
      <Hint
        icon="video-off-outline"
        message={t('glossary.videoFailed')}
        action={{label: t('common.retry'), onPress: () => setFailed(false)}}
      />
    );
  }
  return (
    <>
      <View accessible role="img" aria-label={label} style={styles.frame}>
        <VideoView
          uri={mediaUrl}
          paused={isPaused || !isFocused}
          rate={isSlow ? 0.5 : 1}
          onError={() => setFailed(true)}
        />
      </View>
      <Row wraps>
        <Button
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'player.play' : 'player.pause')}
          onPress={() => setPaused(!isPaused)}
          style={layout.grow}
        />
        <Button
          kind="tinted"
          icon="speedometer-slow"
          label={t(isSlow ? 'glossary.normalSpeed' : 'glossary.slowDown')}
          onPress={() => setSlow(!isSlow)}
          style={layout.grow}
        />
      </Row>
    </>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    frame: {
      aspectRatio: RATIO,
      overflow: 'hidden',
      borderRadius: radii.xl,
      backgroundColor: colors.tint,
    },
  }),
);
