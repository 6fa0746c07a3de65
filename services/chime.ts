import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

let player: AudioPlayer | undefined;

/** Lets the voice and the chime sound on a silenced phone, over the user's own music. */
export function prepareSound(): void {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
    () => undefined
  );
}

export async function ringChime(): Promise<void> {
  try {
    // The voice shares the audio session, which must not close when the chime ends.
    player ??= createAudioPlayer(require('@/assets/sounds/chime.wav'), {
      keepAudioSessionActive: true,
    });
    await player.seekTo(0);
    player.play();
  } catch {
    // The session works without its chime.
  }
}
