import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useBookmark} from '../../hooks/useBookmarks';
import type {Bookmark} from '../../model/bookmark';
import {titleOf, type Readable} from '../../model/contentText';
import {IconButton} from '../IconButton';

interface Props {
  kind: Bookmark['kind'];
  item: Readable;
}

export function BookmarkButton({kind, item}: Props): ReactNode {
  const {t} = useTranslation();
  const {isSaved, toggle} = useBookmark({
    kind,
    refId: item.id,
    title: titleOf(item),
  });
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      tone={isSaved ? 'primary' : 'title'}
      label={t(isSaved ? 'bookmarks.remove' : 'bookmarks.add')}
      onPress={toggle}
    />
  );
}
