import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { IconButton } from './IconButton';

interface RefreshButtonProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** A browser has no pull to refresh. */
export function RefreshButton({ refreshing, onRefresh }: RefreshButtonProps): ReactElement | null {
  if (Platform.OS !== 'web') return null;
  return <IconButton icon="refresh" label="Refresh" disabled={refreshing} onPress={onRefresh} />;
}
