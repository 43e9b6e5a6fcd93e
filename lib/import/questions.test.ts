import type { ImportMapping, ImportQuestion } from '@/types/api';

import { mergeQuestions, setReplacement } from './questions';

const column_mapping: ImportMapping = [{ column: 'Load', target: 'lantern_wattage_w' }];

function buildQuestion(...texts: string[]): ImportQuestion {
  return {
    column: 'Load',
    code: 'invalid_number',
    row_count: 2,
    values: texts.map((text) => ({ text, row_count: 1 })),
  };
}

const previous = { column_mapping, questions: [buildQuestion('high')] };

test('an answered question is kept', () => {
  expect(mergeQuestions(previous, { column_mapping, questions: [] })).toEqual([buildQuestion('high')]);
});

test('a question gains the values that a later preview adds', () => {
  expect(mergeQuestions(previous, { column_mapping, questions: [buildQuestion('low')] })).toEqual([
    buildQuestion('high', 'low'),
  ]);
});

test('a question is dropped when its column gets another target', () => {
  expect(
    mergeQuestions(previous, { column_mapping: [{ column: 'Load', target: 'ignore' }], questions: [] }),
  ).toEqual([]);
});

test('blank text withdraws a replacement', () => {
  expect(setReplacement({ high: '250', low: '35' }, 'high', ' ')).toEqual({ low: '35' });
});
