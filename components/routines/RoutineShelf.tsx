import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

export function RoutineShelf(): ReactElement {
  return <Button title="See all" variant="plain" onPress={() => router.navigate('/routines')} />;
}
