import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Later } from '@/components/ui/Later';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { bodyStyles, ScrollBody } from '@/components/ui/ScrollBody';
import { usePlanActions, usePlans } from '@/hooks/usePlans';

import { DeletePlanDialog } from './DeletePlanDialog';
import { PlanRow } from './PlanRow';
import { ReminderNotice } from './ReminderNotice';

const FIRST_SCREENFUL = 6;

export function PlanListScreen(): ReactElement {
  const plans = usePlans();
  const { startNew } = usePlanActions();
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const deleting = plans.find((plan) => plan.id === deletingId);
  const rows = plans.map((plan) => (
    <PlanRow key={plan.id} plan={plan} onAskDelete={setDeletingId} />
  ));
  const toRoutines = (
    <Button
      title="Start from a routine"
      icon="albums-outline"
      variant="outlined"
      onPress={() => router.navigate('/routines')}
    />
  );

  return (
    <GestureHandlerRootView>
      <Screen
        header={
          <PushedHeader title="Plans" parent="/calendar">
            <IconButton
              icon="add"
              label="New plan"
              size={30}
              color="accentText"
              onPress={startNew}
            />
          </PushedHeader>
        }
      >
        <ScrollBody contentContainerStyle={bodyStyles.list}>
          {plans.some((plan) => plan.active && plan.reminderOn) && <ReminderNotice onlyProblems />}
          {rows.slice(0, FIRST_SCREENFUL)}
          <Later>{rows.slice(FIRST_SCREENFUL)}</Later>
          {plans.length > 0 ? (
            toRoutines
          ) : (
            <EmptyState
              icon="calendar-outline"
              title="No plans yet"
              sentence="Pick a few poses and the days to practise them, or take a ready-made routine."
            >
              <Button title="Create" icon="add" onPress={startNew} />
              {toRoutines}
            </EmptyState>
          )}
        </ScrollBody>
      </Screen>
      {deleting && <DeletePlanDialog plan={deleting} onClose={() => setDeletingId(null)} />}
    </GestureHandlerRootView>
  );
}
