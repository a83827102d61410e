import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {paragraphsOf, readsRightToLeft, runsOf} from '../model/paragraphs';
import {typeAt} from '../utils/typography';
import {AppText} from './AppText';

/** Android takes a paragraph's direction from its first letter. */
const LEFT_TO_RIGHT_MARK = '\u200E';

/** A paragraph that may mix Malay and Arabic, each in its own font and direction. */
export function MixedText({paragraph}: {paragraph: string}): ReactNode {
  const {scale} = useTheme();
  const runs = runsOf(paragraph);
  if (!runs.some(run => run.isArabic)) {
    return <AppText selectable>{paragraph}</AppText>;
  }
  const isArabic = readsRightToLeft(runs);
  const leading = {
    lineHeight: typeAt('arabicInline', scale * (isArabic ? 1.15 : 0.73))
      .lineHeight,
  };
  return (
    <AppText
      selectable
      style={[leading, isArabic ? styles.rightToLeft : styles.leftToRight]}>
      {!isArabic && LEFT_TO_RIGHT_MARK}
      {runs.map((run, index) =>
        run.isArabic ? (
          <AppText
            key={index}
            variant="arabicInline"
            tone="title"
            style={leading}>
            {run.text}
          </AppText>
        ) : (
          run.text
        ),
      )}
    </AppText>
  );
}

export function Paragraphs({text}: {text: string}): ReactNode {
  return paragraphsOf(text).map((paragraph, index) => (
    <MixedText key={index} paragraph={paragraph} />
  ));
}

const styles = StyleSheet.create({
  leftToRight: {writingDirection: 'ltr'},
  rightToLeft: {writingDirection: 'rtl', textAlign: 'right'},
});
