import { describeError, FriendlyError } from './errors';

test('a friendly error keeps its words', () => {
  expect(describeError(new FriendlyError('Storage is full', 'Free some space.'))).toEqual({
    title: 'Storage is full',
    sentence: 'Free some space.',
  });
});

test.each([new TypeError('x is not a function'), 'text', null])('%s is not shown', (error) => {
  expect(describeError(error)).toEqual({
    title: 'Something went wrong',
    sentence: 'Please try again.',
  });
});
