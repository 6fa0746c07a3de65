// The file system, the share sheet and the document picker, which share one disk.
const initial = () => ({
  disk: new Map<string, string>(),
  shared: [] as string[],
  /** The text of the file that the user picks; null cancels. */
  picked: null as string | null,
  isFull: false,
  reads: 0,
});

export const fakeFiles = { ...initial(), reset: () => void Object.assign(fakeFiles, initial()) };

export const Paths = { cache: 'file:///cache' };

export class File {
  uri: string;
  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }
  get size() {
    return Buffer.byteLength(fakeFiles.disk.get(this.uri) ?? '');
  }
  create({ overwrite = false } = {}) {
    if (fakeFiles.disk.has(this.uri) && !overwrite) throw new Error('The file already exists');
    fakeFiles.disk.set(this.uri, '');
  }
  write(text: string) {
    if (fakeFiles.isFull) throw new Error('No space left on device');
    fakeFiles.disk.set(this.uri, text);
  }
  async text() {
    fakeFiles.reads += 1;
    return fakeFiles.disk.get(this.uri);
  }
}

export async function shareAsync(uri: string) {
  if (!fakeFiles.disk.has(uri)) throw new Error('There is no such file');
  fakeFiles.shared.push(uri);
}

export async function getDocumentAsync() {
  if (fakeFiles.picked === null) return { canceled: true, assets: null };
  const uri = 'file:///cache/DocumentPicker/picked';
  fakeFiles.disk.set(uri, fakeFiles.picked);
  return { canceled: false, assets: [{ uri }] };
}
