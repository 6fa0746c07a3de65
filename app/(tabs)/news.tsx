import type { ReactElement } from 'react';

import { NewsScreen } from '@/components/news/NewsScreen';
import { Ahead } from '@/components/shell/Ahead';

export default function NewsRoute(): ReactElement {
  return (
    <Ahead>
      <NewsScreen />
    </Ahead>
  );
}
