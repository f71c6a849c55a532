import { ScrollView, StyleSheet } from 'react-native';
import { Button, type ButtonKind } from '@/ui/controls/button';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { Overlay } from './overlay';
import { present, type Answers } from './present';

interface Question<Answer extends string> {
  title: string;
  body?: string;
  /** The first choice is the main button, unless it has a `kind` of its own. */
  choices: { answer: Answer; label: string; kind?: ButtonKind }[];
}

/** Resolves to the chosen answer, or to null when the dialog is dismissed. */
export function ask<const Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  return present<Answer>((onDone) => <Dialog {...question} onDone={onDone} />);
}

export async function confirm(question: {
  title: string;
  body?: string;
  yes: string;
  no: string;
  danger?: boolean;
}): Promise<boolean> {
  const choices: Question<'yes' | 'no'>['choices'] = [
    { answer: 'yes', label: question.yes, kind: question.danger ? 'danger' : 'main' },
    { answer: 'no', label: question.no },
  ];
  return (await ask({ ...question, choices })) === 'yes';
}

function Dialog<Answer extends string>({ title, body, choices, onDone }: Question<Answer> & Answers<Answer>) {
  return (
    <Overlay title={title} onDismiss={() => onDone(null)} placement="center" style={styles.dialog}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {body ? <Text color="secondary">{body}</Text> : null}
        <Stack gap="s" style={styles.choices}>
          {choices.map(({ answer, label, kind }, index) => (
            <Button
              key={answer}
              label={label}
              kind={kind ?? (index === 0 ? 'main' : 'tinted')}
              onPress={() => onDone(answer)}
            />
          ))}
        </Stack>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 420, borderRadius: radius.card, marginBottom: space.l },
  content: { padding: 20, gap: space.s },
  choices: { marginTop: space.s },
});
