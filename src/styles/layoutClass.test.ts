import { getLayoutClass } from './layoutClass';

test.each([
  [599, 1, 'compact'],
  [600, 1, 'medium'],
  [1000, 1, 'expanded'],
  [599, 0.8, 'compact'],
  [1194, 1.3, 'expanded'],
  [1194, 2, 'medium'],
  [1194, 3.5, 'medium'],
  [834, 2, 'compact'],
])('width %d at font scale %d is %s', (width, fontScale, expected) => {
  expect(getLayoutClass(width, fontScale)).toBe(expected);
});
