import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionView } from '@/components/session/SessionView';
import { MissingScreen } from '@/components/ui/MissingScreen';
import { useSession } from '@/hooks/useSession';

export default function SessionRoute(): ReactElement {
  const open = useSession(useLocalSearchParams<{ id: string }>().id);
  return open ? (
    <SessionView key={open.session.id} {...open} />
  ) : (
    <MissingScreen
      title="Session not found"
      sentence="Its plan may have been changed or deleted."
      exit={{ title: 'Open calendar', href: '/calendar' }}
    />
  );
}
