import { getDocumentAsync } from 'expo-document-picker';

import type { ChosenFile } from '@/rules/backup';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

/** A browser downloads the file. */
export async function offerFile(name: string, json: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

export async function chooseFile(): Promise<ChosenFile | null> {
  return (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null;
}
