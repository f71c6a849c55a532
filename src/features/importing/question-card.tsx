import { StyleSheet, View } from 'react-native';
import { formatCount } from '@/domain/base/format';
import { isOpen, type Question, type Reading } from '@/domain/importing/questions';
import { t } from '@/i18n';
import { Icon } from '@/ui/controls/icon';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

/** Each way to read the file, with an example. One tap chooses. */
export function QuestionCard({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer(answer: Reading['answer']): void;
}) {
  const { topic, about = '', count = 0, readings } = question;
  const title = t(`sheets.questions.${topic}`, { about, number: formatCount(count) });
  return (
    <Stack
      gap="s"
      role="radiogroup"
      aria-label={title}
      style={[styles.card, isOpen(question) && styles.open]}
    >
      <Text variant="strong">{title}</Text>
      {readings.map(({ answer, heading, example }) => {
        const chosen = answer === question.answer;
        const label = typeof answer === 'number' ? heading : t(`sheets.readings.${answer}`);
        return (
          <Touchable
            key={answer}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            accessibilityHint={example}
            onPress={() => onAnswer(answer)}
            style={[styles.reading, chosen && styles.chosen]}
          >
            <View style={layout.fill}>
              <Text variant="label">{label}</Text>
              {example ? <Text variant="small">{example}</Text> : null}
            </View>
            {chosen && <Icon name="check" color="primary" />}
          </Touchable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, borderRadius: radius.card, backgroundColor: colors.ground },
  open: { backgroundColor: colors.warningTint },
  reading: {
    ...layout.row,
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.white,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
});
