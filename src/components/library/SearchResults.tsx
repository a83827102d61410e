import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SearchGroup, SearchSection} from '../../hooks/useEverythingSearch';
import {idOf} from '../../model/content';
import {Column} from '../Layout';
import {List} from '../List';
import {SurahRow} from '../quran/SurahRow';
import {SectionTitle} from '../SectionTitle';
import {detailRoutes} from './detailRoutes';
import {TextCard} from './TextCard';

const FIRST_FEW = 5;

interface Props {
  groups: SearchGroup[];
  query: string;
  onRefresh(): Promise<unknown>;
}

/** The best few of each section, any of which can be opened out in full. */
export function SearchResults({groups, query, onRefresh}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [opened, setOpened] = useState<SearchSection[]>([]);
  const rows = groups.flatMap(({section, matches}) => {
    const shown =
      groups.length === 1 || opened.includes(section)
        ? matches
        : matches.slice(0, FIRST_FEW);
    return shown.map((item, index) => ({
      section,
      item,
      isFirst: index === 0,
      hasMore: shown.length < matches.length,
    }));
  });

  return (
    <List
      items={rows}
      keyOf={({section, item}) => section + idOf(item)}
      initialNumToRender={5}
      onRefresh={onRefresh}>
      {({section, item, isFirst, hasMore}) => (
        <Column>
          {isFirst && (
            <SectionTitle
              title={t(`section.${section}`)}
              onSeeAll={
                hasMore ? () => setOpened([...opened, section]) : undefined
              }
            />
          )}
          {'number' in item ? (
            <SurahRow surah={item} />
          ) : (
            section !== 'Surahs' && (
              <TextCard
                item={item}
                query={query}
                onPress={() =>
                  navigation.navigate(detailRoutes[section], {id: item.id})
                }
              />
            )
          )}
        </Column>
      )}
    </List>
  );
}
