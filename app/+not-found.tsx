import type { ReactElement } from 'react';

import { MissingScreen } from '@/components/ui/MissingScreen';

export default function NotFoundRoute(): ReactElement {
  return (
    <MissingScreen
      title="There is no such page"
      sentence="The link may be old or mistyped."
      exit={{ title: 'Browse poses', href: '/' }}
    />
  );
}
