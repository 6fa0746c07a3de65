import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';

export function MapButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton {...props} style={useStyles().button} />;
}

const useStyles = themedStyles((colors) => ({
  button: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
