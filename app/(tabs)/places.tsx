import type { ReactElement } from 'react';

import { PlacesScreen } from '@/components/places/PlacesScreen';
import { Ahead } from '@/components/shell/Ahead';

export default function PlacesRoute(): ReactElement {
  return (
    <Ahead>
      <PlacesScreen />
    </Ahead>
  );
}
