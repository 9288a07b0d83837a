import { t } from '../../../../test/translate';
import type { Translate } from '../../../types/translate';
import { memoizeTranslate } from '../memoizeTranslate';

test('translates equal arguments once', () => {
  const translateSpy = jest.fn(t);
  const translate = memoizeTranslate(translateSpy as unknown as Translate);

  translate('widgets.asOf', { time: '07:00' });
  translate('widgets.asOf', { time: '07:00' });

  expect(translateSpy).toHaveBeenCalledTimes(1);
});

test('translates the same key again for other options', () => {
  const translate = memoizeTranslate(t);

  translate('widgets.asOf', { time: '07:00' });

  expect(translate('widgets.asOf', { time: '08:00' })).toBe('as of 08:00');
});
