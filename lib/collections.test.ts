import { applyListEdit } from './collections';

test.each([
  ['an addition', ['a', 'b', 'theirs'], ['a', 'theirs', 'mine']],
  ['a removal', ['b'], ['mine']],
])("applyListEdit keeps another user's change: %s", (_change, current, expectedValues) => {
  expect(applyListEdit(current, ['a', 'b'], ['a', 'mine'])).toEqual(expectedValues);
});
