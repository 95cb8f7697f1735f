import type { ReactElement, ReactNode } from 'react';
import { Row } from './Layout';
import { Text } from './Text';

export function SectionTitle({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <Row spread wrap>
      <Text role="heading" aria-level={2} variant="detail" weight="semibold" color="muted">
        {title}
      </Text>
      {action}
    </Row>
  );
}
