/** An error whose title and message are written for the user. */
export class FriendlyError extends Error {
  readonly title: string;

  constructor(title: string, sentence: string, options?: ErrorOptions) {
    super(sentence, options);
    this.name = 'FriendlyError';
    this.title = title;
  }
}

/** What to show for anything thrown. A technical message never reaches the user. */
export function describeError(error: unknown): { title: string; sentence: string } {
  if (error instanceof FriendlyError) return { title: error.title, sentence: error.message };
  return { title: 'Something went wrong', sentence: 'Please try again.' };
}
