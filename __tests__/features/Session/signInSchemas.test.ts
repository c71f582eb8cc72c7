import fc from 'fast-check';

import { emailSchema, extractCode } from '~features/Session/signInSchemas';

it.each(['', 'manager', 'manager@', 'manager@example', 'a b@example.com'])(
  'refuses the address "%s"',
  email => {
    expect(emailSchema.isValidSync({ email })).toBe(false);
  }
);

it('extracts at most six digits from any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => /^\d{0,6}$/.test(extractCode(text))),
    { seed: 1 }
  );
});

it('extracts a code that was pasted with separators', () => {
  expect(extractCode(' 012 345\n')).toBe('012345');
});
