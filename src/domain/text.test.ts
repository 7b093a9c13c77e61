import { findTextErrorCode } from './text';

test('accepts accents and emoji', () => {
  expect(findTextErrorCode('Comió bien 🙂', 100)).toBeUndefined();
});

test('does not count surrounding whitespace towards the limit', () => {
  expect(findTextErrorCode('  abc  ', 3)).toBeUndefined();
});

test('refuses text past the limit', () => {
  expect(findTextErrorCode('abcd', 3)).toBe('string_too_long');
});

test.each(['a\0b', 'a\uD83Db'])('refuses the unstorable text %j', text => {
  expect(findTextErrorCode(text, 100)).toBe('string_pattern_mismatch');
});
