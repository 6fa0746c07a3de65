import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ChosenFile } from '@/rules/backup';

/** Offers a JSON file in the share sheet. It stays in the cache, since its reader may come late. */
export async function offerFile(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Null if the user cancels. Any type may be chosen, since mail and cloud apps relabel files. */
export async function chooseFile(): Promise<ChosenFile | null> {
  const { assets } = await getDocumentAsync();
  return assets && new File(assets[0].uri);
}
