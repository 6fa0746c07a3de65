export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function bulleted(lines: string[]): string {
  return lines.map((line) => `  - ${line}`).join('\n');
}
