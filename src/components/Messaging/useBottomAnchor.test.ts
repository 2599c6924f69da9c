import { renderHook } from '@testing-library/react-native';
import { useBottomAnchor } from './useBottomAnchor';

/** Scrolls a 500-point viewport over 2,000 points of content, and then grows the content. */
async function countScrollsAfter(offsets: number[]) {
  const scrollToEnd = jest.fn();
  const { result } = await renderHook(() => useBottomAnchor(scrollToEnd));
  for (const y of offsets) {
    result.current.onScroll({
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: 2000 },
        layoutMeasurement: { height: 500 },
      },
    });
  }
  result.current.onContentSizeChange(320, 2400);
  return scrollToEnd.mock.calls.length;
}

test('follows the end when the first scroll fell short of it', async () => {
  expect(await countScrollsAfter([1200])).toBe(1);
});

test('leaves the list where the user scrolled up to', async () => {
  expect(await countScrollsAfter([1500, 900, 1000])).toBe(0);
});

test('follows again once the user is back at the end', async () => {
  expect(await countScrollsAfter([1500, 900, 1500])).toBe(1);
});
