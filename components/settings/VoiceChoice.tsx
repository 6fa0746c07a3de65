import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSetting } from '@/hooks/useSetting';
import { space } from '@/theme';
import type { Settings } from '@/types/userData';

const NAMES: Record<Settings['voice'], string> = {
  off: 'Voice off',
  brief: 'Brief',
  full: 'Full',
};

const MEANINGS: Record<Settings['voice'], string> = {
  off: 'Steps appear on the screen, and a chime ends each hold.',
  brief: 'Says the name, the cautions, one cue and the way out.',
  full: 'Talks you through every step, so a session takes longer.',
};

export function VoiceChoice(): ReactElement {
  const [voice, setVoice] = useSetting('voice');
  return (
    <View style={styles.choice}>
      <SegmentedControl label="Voice" segments={NAMES} value={voice} onChange={setVoice} />
      <AppText variant="small" color="second">
        {MEANINGS[voice]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: space.sm } });
