import type { ImportMapping, ImportQuestion, ImportResult } from '@/types/api';

import { isSameDestination } from './columnMapping';

export function isSameQuestion(first: ImportQuestion, second: ImportQuestion): boolean {
  return first.column === second.column && first.code === second.code;
}

/**
 * The server stops asking a question once it is answered. This keeps it, so that the answer can be
 * changed, for as long as its column has the same destination.
 */
export function mergeQuestions(
  previous: Pick<ImportResult, 'questions' | 'column_mapping'>,
  latest: Pick<ImportResult, 'questions' | 'column_mapping'>,
): ImportQuestion[] {
  const keptQuestions = previous.questions
    .filter(({ column }) => hasSameDestination(previous.column_mapping, latest.column_mapping, column))
    .map((question) => {
      const latestValues = latest.questions.find((other) => isSameQuestion(other, question))?.values ?? [];
      const addedValues = latestValues.filter(
        ({ text }) => !question.values.some((value) => value.text === text),
      );
      return { ...question, values: [...question.values, ...addedValues] };
    });
  return [
    ...keptQuestions,
    ...latest.questions.filter((question) => !keptQuestions.some((kept) => isSameQuestion(kept, question))),
  ];
}

/** Blank text withdraws the replacement. */
export function setReplacement(
  replacements: Record<string, string> | undefined,
  cellText: string,
  replacement: string,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries({ ...replacements, [cellText]: replacement }).filter(([, text]) => text.trim() !== ''),
  );
}

function hasSameDestination(first: ImportMapping, second: ImportMapping, columnName: string): boolean {
  const [firstItem, secondItem] = [first, second].map((mapping) =>
    mapping.find(({ column }) => column === columnName),
  );
  return !!firstItem && !!secondItem && isSameDestination(firstItem, secondItem);
}
