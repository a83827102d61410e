import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {layout, Row} from './Layout';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  onSeeAll?(): void;
}

export function SectionTitle({title, onSeeAll}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Row wraps style={layout.apart}>
      <AppText
        role="heading"
        variant="title"
        tone="primary"
        style={layout.shrink}>
        {title}
      </AppText>
      {onSeeAll && (
        <Touchable
          aria-label={`${t('common.seeAll')}: ${title}`}
          onPress={onSeeAll}
          style={layout.centre}>
          <AppText variant="label" tone="primary">
            {t('common.seeAll')}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}
