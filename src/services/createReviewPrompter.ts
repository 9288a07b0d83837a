import { requestReview } from 'react-native-store-review';
import type { ReviewPrompter } from '../types/services';

export function createReviewPrompter(): ReviewPrompter {
  return { requestReview };
}
