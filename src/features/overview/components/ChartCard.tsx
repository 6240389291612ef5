import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function ChartCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {children}
    </Card>
  );
}
