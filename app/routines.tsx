import type { ReactElement } from 'react';

import { TemplateCards } from '@/components/routines/TemplateCards';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { bodyStyles, ScrollBody } from '@/components/ui/ScrollBody';

export default function RoutinesRoute(): ReactElement {
  return (
    <Screen header={<PushedHeader title="Routines" parent="/calendar" />}>
      <ScrollBody contentContainerStyle={bodyStyles.list}>
        <TemplateCards />
      </ScrollBody>
    </Screen>
  );
}
