import { moderation } from '@rollbook/contract/moderation';
import { useForm, useRead } from '@/platform/api';
import { Field, Form, QueryView, SheetButton, Text } from '@/ui';

export const BannedWordsButton = () => (
  <SheetButton label="Banned words">{(close) => <BannedWords close={close} />}</SheetButton>
);

function BannedWords({ close }: { close: () => void }) {
  const query = useRead(moderation.bannedWords, {}, { save: false });
  return (
    <QueryView query={query}>
      {({ words }) => <WordsForm key={words} words={words} close={close} />}
    </QueryView>
  );
}

function WordsForm({ words, close }: { words: string; close: () => void }) {
  const form = useForm(moderation.banWords, {
    initial: { words },
    done: 'The banned words are saved.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Save" secondary={{ label: 'Cancel', onPress: close }}>
      <Text>
        A post, comment, question, answer or review that holds one of these goes back to its author to reword.
        Chat is not checked.
      </Text>
      <Field
        label="Words and phrases"
        kind="multiline"
        hint="One on each line. Case and accents do not matter. End one with * to take in longer words: scam* also finds scammer."
        {...form.field('words')}
      />
    </Form>
  );
}
