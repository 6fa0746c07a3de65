import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
}

/** Opens the share sheet. Where there is none, as in most desktop browsers, copies the text. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  try {
    await Share.share({ message });
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'shared';
    await copyText(message);
    return 'copied';
  }
  return 'shared';
}
