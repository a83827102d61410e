import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {layout, Row} from './Layout';
import {TextButton} from './TextButton';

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
        <TextButton
          label={t('common.seeAll')}
          aria-label={`${t('common.seeAll')}: ${title}`}
          onPress={onSeeAll}
        />
      )}
    </Row>
  );
}
