import { renderHook } from '@testing-library/react-native';
import { useEffect } from 'react';
import { useIncrementalCount } from '../useIncrementalCount';

function listCommittedCounts(
  initialCount: number,
  totalCount: number,
): number[] {
  const committedCounts: number[] = [];
  renderHook(() => {
    const count = useIncrementalCount(initialCount, totalCount);
    useEffect(() => void committedCounts.push(count));
  });
  return committedCounts;
}

test('each commit adds 1 until totalCount is reached', () => {
  expect(listCommittedCounts(2, 5)).toEqual([2, 3, 4, 5]);
});

test('a totalCount below initialCount needs one commit', () => {
  expect(listCommittedCounts(2, 1)).toEqual([1]);
});
