import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format/numbers';
import { isSameQuestion } from '@/lib/import/questions';
import type { ImportColumnMapping, ImportMapping } from '@/types/api';

import type { ImportPreview } from '../data/useImportFlow';
import { QuestionAnswer } from './QuestionAnswer';

interface QuestionListProps {
  preview: ImportPreview;
  mapping: ImportMapping;
  onChange: (mapping: ImportMapping) => void;
}

export function QuestionList({ preview: { questions, result }, mapping, onChange }: QuestionListProps) {
  if (questions.length === 0) {
    return null;
  }
  const saveAnswer = (answer: ImportColumnMapping) =>
    onChange(mapping.map((item) => (item.column === answer.column ? answer : item)));

  return (
    <Section title="Questions" color={result.questions.length > 0 ? 'warning' : undefined} gap="sm">
      {questions.map((question) => {
        const openQuestion = result.questions.find((other) => isSameQuestion(other, question));
        const answer = mapping.find(({ column }) => column === question.column);
        return (
          <Card key={`${question.code} ${question.column}`}>
            <Row>
              <Text variant="bodyStrong" style={styles.title}>
                {question.column}
              </Text>
              {openQuestion ? (
                <Pill tone="warning" label={formatCount(openQuestion.row_count, 'row')} />
              ) : (
                <Pill tone="success" icon={Check} label="Answered" />
              )}
            </Row>
            {answer && <QuestionAnswer question={question} answer={answer} onChange={saveAnswer} />}
          </Card>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
