import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { themedStyles } from '@/contexts/ThemeContext';
import type { Send } from '@/hooks/usePlayer';
import { canHoldNow, EXTRA_HOLD_SEC } from '@/rules/session/player';
import type { Beat } from '@/rules/session/script';
import { radius } from '@/theme';

interface PlayerControlsProps {
  beat: Beat;
  paused: boolean;
  easier: boolean;
  onToggleEasier: () => void;
  send: Send;
}

export function PlayerControls({
  beat,
  paused,
  easier,
  onToggleEasier,
  send,
}: PlayerControlsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Control
        icon={easier ? 'leaf' : 'leaf-outline'}
        text={easier ? 'Full pose' : 'Easier'}
        label={easier ? 'Show the full pose' : 'Show the easier version'}
        disabled={beat.phase === 'missing'}
        onPress={onToggleEasier}
      />
      <Control icon="play-skip-back" text="Previous" onPress={() => send({ type: 'previous' })} />
      <IconButton
        icon={paused ? 'play' : 'pause'}
        label={paused ? 'Resume' : 'Pause'}
        color="onFill"
        size={32}
        style={styles.main}
        onPress={() => send(paused ? { type: 'resume' } : { type: 'pause', reason: 'user' })}
      />
      <Control icon="play-skip-forward" text="Next" onPress={() => send({ type: 'next' })} />
      {beat.phase === 'skip' ? (
        <Control
          icon="alert-circle-outline"
          text="Do it now"
          onPress={() => send({ type: 'doAnyway' })}
        />
      ) : canHoldNow(beat) ? (
        <Control icon="timer-outline" text="Hold now" onPress={() => send({ type: 'holdNow' })} />
      ) : (
        <Control
          icon="add-circle-outline"
          text={`+${EXTRA_HOLD_SEC} s`}
          label={`Add ${EXTRA_HOLD_SEC} seconds`}
          disabled={beat.phase !== 'hold'}
          onPress={() => send({ type: 'extend' })}
        />
      )}
    </View>
  );
}

interface ControlProps extends Pick<TappableProps, 'onPress' | 'disabled'> {
  icon: IconName;
  text: string;
  label?: string;
}

function Control({ icon, text, label = text, ...rest }: ControlProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable label={label} style={styles.control} {...rest}>
      <Icon name={icon} size={26} color="accentText" />
      <AppText variant="tag" color="second" centred maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  control: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  main: { width: 64, height: 64, borderRadius: radius.pill, backgroundColor: colors.fill },
}));
