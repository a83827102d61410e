import type {PropsWithChildren, ReactNode} from 'react';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon, type IconName} from '../Icon';
import {layout, Row} from '../Layout';

interface Props {
  icon: IconName;
  title: string;
  note?: string;
}

export function SettingCard({
  icon,
  title,
  note,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <Card>
      <Row>
        <Icon name={icon} size={20} />
        <AppText
          role="heading"
          variant="strong"
          tone="title"
          style={layout.fill}>
          {title}
        </AppText>
      </Row>
      {note && (
        <AppText variant="detail" tone="muted">
          {note}
        </AppText>
      )}
      {children}
    </Card>
  );
}
