import { Asset } from 'expo-asset';

let bell: HTMLAudioElement | undefined;

// expo-audio leaves a browser's refusal to play unhandled, so the web uses the element itself.
export function prepareSound(): void {
  bell ??= new Audio(Asset.fromModule(require('@/assets/sounds/chime.wav')).uri);
}

export async function ringChime(): Promise<void> {
  if (!bell) return;
  bell.currentTime = 0;
  await bell.play().catch(() => undefined);
}
