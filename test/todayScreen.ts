import { screen } from '@testing-library/react-native';

/** The general score and the eight species. */
export const SCORE_COUNT = 9;

/** Counts the controls on Today that announce a score with its band. */
export function countScores(): number {
  return screen.queryAllByLabelText(/^[A-Za-z ]+, Score \d+, (Poor|Fair|Good)/)
    .length;
}
