import type {ReactNode} from 'react';
import {FeedScreen} from '../components/library/FeedScreen';
import {PictureCard} from '../components/PictureCard';
import {useDateText} from '../hooks/useDateText';
import {dateOf} from '../model/contentOrder';
import type {ScreenProps} from '../types/navigation';

export function InfographicsScreen({
  navigation,
}: ScreenProps<'Infographics'>): ReactNode {
  const text = useDateText();
  return (
    <FeedScreen kind="infographics" section="Infographics" cellWidth={130}>
      {({title, description, imageUrl, thumbUrl, publishedAt}) => (
        <PictureCard
          uri={thumbUrl || imageUrl}
          ratio={3 / 4}
          title={title}
          detail={text.shortDate(dateOf(publishedAt))}
          onPress={() =>
            navigation.navigate('Zoom', {uri: imageUrl, title, description})
          }
        />
      )}
    </FeedScreen>
  );
}
