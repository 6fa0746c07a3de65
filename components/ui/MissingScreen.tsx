import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { PushedHeader } from './PushedHeader';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface MissingScreenProps {
  title: string;
  sentence: string;
  exit: { title: string; href: Href };
}

/** For a link to something that does not exist, or no longer does. */
export function MissingScreen({ title, sentence, exit }: MissingScreenProps): ReactElement {
  return (
    <Screen header={<PushedHeader title="Not found" parent={exit.href} />}>
      <ScrollBody>
        <EmptyState icon="compass-outline" title={title} sentence={sentence}>
          <Button title={exit.title} onPress={() => router.dismissTo(exit.href)} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
