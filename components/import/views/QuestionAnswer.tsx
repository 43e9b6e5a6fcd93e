import { StyleSheet } from 'react-native';

import { ExpandableList } from '@/components/ui/ExpandableList';
import { toOptions } from '@/components/ui/OptionDialog';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { formatCount } from '@/lib/format/numbers';
import { setReplacement } from '@/lib/import/questions';
import type {
  ImportColumnMapping,
  ImportDateOrder,
  ImportDecimalSeparator,
  ImportErrorCode,
  ImportQuestion,
} from '@/types/api';

const dateOrderOptions = toOptions<ImportDateOrder>({ day_first: 'Day first', month_first: 'Month first' });
const separatorOptions = toOptions<ImportDecimalSeparator>({
  point: 'Point, as in 1,250.5',
  comma: 'Comma, as in 1.250,5',
});

const explanations: Partial<Record<ImportErrorCode, string>> = {
  invalid_number: 'These values are not numbers.',
  number_out_of_range: 'These numbers are not possible for this field.',
  invalid_date:
    'These values are not dates. If they are numbers like 44309, format the column as dates and save the file again.',
  invalid_bool: 'These values are not yes or no.',
  unknown_option: 'These values are not among the field’s options.',
  unknown_circuit: 'These values are not references of your feeder pillars.',
  unknown_type: 'These values are not names of your asset types.',
  field_not_on_type: 'These values are in rows whose asset type does not have this field.',
  text_too_long: 'Some values are too long for this field.',
};

interface QuestionAnswerProps {
  question: ImportQuestion;
  /** The mapping of the question's column, which holds its answers. */
  answer: ImportColumnMapping;
  onChange: (answer: ImportColumnMapping) => void;
}

export function QuestionAnswer({ question, answer, onChange }: QuestionAnswerProps) {
  const example = question.values[0]?.text;
  switch (question.code) {
    case 'ambiguous_date':
      return (
        <>
          <Text color="secondary">{`In a date like ${example}, which comes first?`}</Text>
          <SegmentedControl
            label={`Date order of ${question.column}`}
            options={dateOrderOptions}
            value={answer.date_order}
            onChange={(order) => onChange({ ...answer, date_order: order })}
          />
        </>
      );
    case 'ambiguous_number':
      return (
        <>
          <Text color="secondary">{`${example} can be read in two ways. Which mark does this file use for decimals?`}</Text>
          <SegmentedControl
            label={`Decimal mark of ${question.column}`}
            options={separatorOptions}
            value={answer.decimal_separator}
            onChange={(separator) => onChange({ ...answer, decimal_separator: separator })}
          />
        </>
      );
    default:
      return <ReplacementFields question={question} answer={answer} onChange={onChange} />;
  }
}

function ReplacementFields({ question, answer, onChange }: QuestionAnswerProps) {
  const replacements = new Map(Object.entries(answer.replacements ?? {}));
  const canReplace = question.values.length > 0 && question.code !== 'field_not_on_type';
  return (
    <>
      <Text color="secondary">
        {explanations[question.code]}
        {canReplace && ' Enter what each one means.'}
      </Text>
      {canReplace && (
        <Row wraps gap="md" style={styles.fields}>
          <ExpandableList
            items={question.values}
            renderItem={({ text, row_count }) => (
              <TextField
                key={text}
                label={`“${text}” means`}
                hint={`In ${formatCount(row_count, 'row')}`}
                autoCapitalize="none"
                autoCorrect={false}
                keyboardType={question.code === 'invalid_number' ? 'numbers-and-punctuation' : 'default'}
                value={replacements.get(text) ?? ''}
                onChangeText={(replacement) =>
                  onChange({
                    ...answer,
                    replacements: setReplacement(answer.replacements, text, replacement),
                  })
                }
                containerStyle={styles.field}
              />
            )}
          />
        </Row>
      )}
      <SwitchRow
        label={`Leave ${question.column} empty where it cannot be read`}
        hint="Those rows are then imported without it."
        value={answer.leave_unreadable_empty ?? false}
        onChange={(leavesEmpty) => onChange({ ...answer, leave_unreadable_empty: leavesEmpty })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-end' },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 220, maxWidth: 400 },
});
