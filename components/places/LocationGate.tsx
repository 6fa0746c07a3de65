import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { UserLocation } from '@/hooks/useLocation';

const WHY = 'Your location is used to find studios near you. The search happens on this phone.';

const STATES = {
  undetermined: { title: 'Find studios near you', sentence: WHY },
  denied: {
    title: 'Location is not allowed',
    sentence: `${WHY} Allow it in settings to see them.`,
  },
  switchedOff: {
    title: 'Location is switched off',
    sentence: 'Turn on location services in your phone’s settings.',
  },
  noPosition: {
    title: 'Your position was not found',
    sentence: 'Move near a window or outdoors, then try again.',
  },
};

/** What Places shows until there is a position. */
export function LocationGate({ status, allow, retry, openSettings }: UserLocation): ReactElement {
  if (status === 'locating' || status === 'ready') return <Loading text="Finding where you are" />;
  return (
    <ScrollBody>
      <EmptyState icon="location-outline" {...STATES[status]}>
        {status === 'undetermined' && <Button title="Allow location" onPress={allow} />}
        {(status === 'denied' || status === 'switchedOff') && (
          <Button title="Open settings" onPress={openSettings} />
        )}
        {status !== 'undetermined' && <Button variant="outlined" title="Retry" onPress={retry} />}
      </EmptyState>
    </ScrollBody>
  );
}
