import type { ReactElement } from 'react';

import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import type { Place } from '@/types/place';

export const KIND_NAMES = { yoga: 'Yoga', fitness: 'Fitness', both: 'Both' };

export function PlaceFacts({
  place,
  distance,
}: {
  place: Place;
  distance: string | null;
}): ReactElement {
  return (
    <Row wrap>
      {distance !== null && <IconLine icon="navigate-outline" text={distance} />}
      {place.rating !== null && <IconLine icon="star" text={place.rating.toFixed(1)} />}
      {place.kinds.map((kind) => (
        <Tag key={kind} text={KIND_NAMES[kind]} />
      ))}
    </Row>
  );
}
