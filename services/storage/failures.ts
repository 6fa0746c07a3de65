import { FriendlyError } from '@/utils/errors';

export class NewerDataError extends FriendlyError {
  constructor() {
    super(
      'Update the app',
      'Your data was saved by a newer version of the app. Update the app to use it.'
    );
  }
}

export function readFailure(cause: unknown): FriendlyError {
  return new FriendlyError(
    'Could not open your data',
    'Your saved data could not be read, so nothing was changed. Please try again.',
    { cause }
  );
}

export function invalidChange(cause: unknown): FriendlyError {
  return new FriendlyError('Could not save', 'That change is not valid, so nothing was saved.', {
    cause,
  });
}

export function writeFailure(cause: unknown): FriendlyError {
  const [title, sentence] = /quota|full|no space/i.test(String(cause))
    ? ['Storage is full', 'There is no room to save this. Free some space, then try again.']
    : ['Could not save', 'Your change was not saved. Check there is free space, then try again.'];
  return new FriendlyError(title, sentence, { cause });
}
