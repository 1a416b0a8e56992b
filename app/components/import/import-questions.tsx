import type { ImportQuestion } from '@kitwarden/contract/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { Callout } from '../common/callout';
import { Chip } from '../common/chip';
import { ChipRow } from '../common/chip-row';
import { getColumnName, type ImportSettingsProps } from './import-settings';

/** Asks how to read each column whose own values do not settle it. */
export function ImportQuestions({
  preview,
  options,
  onChange,
}: ImportSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDecimal } = useFormatters();

  function renderQuestion({
    columnIndex,
    kind,
    example,
    readings,
  }: ImportQuestion): ReactElement {
    const chosenAnswer = options.answers?.[columnIndex];
    const question = t('imports.question', {
      column: getColumnName(preview, columnIndex),
      example,
    });
    return (
      <Callout
        key={columnIndex}
        tone={chosenAnswer ? 'info' : 'warning'}
        message={question}
      >
        <ChipRow role="radiogroup" aria-label={question}>
          {readings.map(({ answer, value }) => (
            <Chip
              key={answer}
              label={
                kind === 'dateOrder'
                  ? formatDate(value)
                  : t(
                      example.includes(answer)
                        ? 'imports.asFraction'
                        : 'imports.asThousands',
                      { value: formatDecimal(value) },
                    )
              }
              isSelected={answer === chosenAnswer}
              onPress={() =>
                onChange({
                  answers: { ...options.answers, [columnIndex]: answer },
                })
              }
            />
          ))}
        </ChipRow>
      </Callout>
    );
  }

  return <>{preview.questions.map(renderQuestion)}</>;
}
