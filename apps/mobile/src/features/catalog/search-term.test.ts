import { act, renderHook } from '@testing-library/react-native';
import { useSearchTerm } from './search-term';

test('a search waits for two characters and a pause of 300 ms', () => {
  jest.useFakeTimers();
  const { result } = renderHook(() => useSearchTerm(''));
  const termAfter = (typed, ms) => {
    act(() => result.current.setTyped(typed));
    act(() => jest.advanceTimersByTime(ms));
    return result.current.term;
  };

  expect(termAfter('m ', 1000)).toBe('');
  expect(termAfter('ma', 299)).toBe('');
  expect(termAfter('mar', 299)).toBe('');
  expect(termAfter('mar', 1)).toBe('mar');
  expect(termAfter('', 0)).toBe('');
});
