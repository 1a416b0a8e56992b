import type { ImportAnswer, ImportQuestion } from '@kitwarden/contract/imports';
import { maxBy, uniq } from 'es-toolkit';

/** A cell's value under one date order or decimal mark. */
export type Reading = ImportQuestion['readings'][number];

interface CellReadings {
  text: string;
  /** Empty when the cell is not valid in any format. */
  readings: Reading[];
}

export interface ColumnFormat {
  question: Omit<ImportQuestion, 'columnIndex' | 'kind'> | null;
  /** Null while the cell's value depends on an unanswered question. */
  pickValue(readings: Reading[]): string | null;
}

function countValues(readings: Reading[]): number {
  return uniq(readings.map(reading => reading.value)).length;
}

/**
 * Keeps the formats that fit every valid cell. In a column that mixes formats
 * none does, so each cell keeps all of its own. If a cell then still has several
 * values, the user is asked.
 */
export function settleColumn(
  cells: CellReadings[],
  userAnswer: ImportAnswer | undefined,
): ColumnFormat {
  const answersByCell = cells
    .map(cell => cell.readings.map(reading => reading.answer))
    .filter(answers => answers.length > 0);
  const commonAnswers = uniq(answersByCell.flat()).filter(answer =>
    answersByCell.every(answers => answers.includes(answer)),
  );
  const filterReadings = (readings: Reading[]): Reading[] =>
    commonAnswers.length === 0
      ? readings
      : readings.filter(reading => commonAnswers.includes(reading.answer));
  const findAnswered = (readings: Reading[]): Reading | undefined =>
    readings.find(reading => reading.answer === userAnswer);

  const ambiguousCells = cells
    .map(cell => ({ ...cell, readings: filterReadings(cell.readings) }))
    .filter(cell => countValues(cell.readings) > 1);
  const example = maxBy(ambiguousCells, cell => countValues(cell.readings));

  return {
    question: example
      ? {
          example: example.text,
          readings: example.readings,
          answer: findAnswered(example.readings)?.answer ?? null,
        }
      : null,
    pickValue(cellReadings) {
      const readings = filterReadings(cellReadings);
      const reading =
        countValues(readings) === 1 ? readings[0] : findAnswered(readings);
      return reading?.value ?? null;
    },
  };
}
