import type { Translate } from '../../types/translate';
import type { WidgetContent } from '../../types/widget';
import { formatScoreLabel } from '../format/formatScore';

type ContentFields = Pick<WidgetContent, 'title'> &
  Partial<Pick<WidgetContent, 'caption' | 'days' | 'message'>>;

/** Adds the defaults, and an accessibility label that reads each text in display order. */
export function buildWidgetContent(
  t: Translate,
  { title, caption = '', days = [], message = null }: ContentFields,
): WidgetContent {
  const dayTexts = days.flatMap(({ heading, score, lines }) => [
    heading,
    score === null ? null : formatScoreLabel(t, score),
    ...lines.map(line => line.text),
  ]);
  const texts = [title, caption, ...dayTexts, message?.title, message?.body];
  const accessibilityLabel = texts.filter(Boolean).join(', ');
  return { title, caption, days, message, accessibilityLabel };
}
