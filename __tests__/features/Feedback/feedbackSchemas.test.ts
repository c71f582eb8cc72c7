import fc from 'fast-check';

import { countCharacters, draftSchema } from '~features/Feedback/feedbackSchemas';

const isValidComment = comment =>
  draftSchema.isValidSync({ spaceId: 'space-1', kind: 'hot', comment });

it('accepts a comment exactly when it has at most 300 code points', () => {
  const comments = fc.array(fc.constantFrom('a', '덥', '🥵'), { minLength: 290, maxLength: 310 });
  fc.assert(
    fc.property(
      comments,
      characters => isValidComment(characters.join('')) === characters.length <= 300
    ),
    { seed: 1, numRuns: 100 }
  );
});

it('does not count surrounding whitespace, which the server trims', () => {
  expect(countCharacters('  hot\n')).toBe(3);
});
