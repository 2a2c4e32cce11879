import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import { useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Button, IconButton } from '../basics/button';
import { Row } from '../basics/layout';
import { emphasize, insert, link, markLines, type Edit } from './markdown-edits';
import { useSubmitKey } from '../keyboard/use-submit-key';
import { Labelled, useControlStyle, type ControlProps } from './labelled';

const TOOLS = [
  { label: 'Bold', icon: Bold, edit: emphasize('**', 'bold text') },
  { label: 'Italic', icon: Italic, edit: emphasize('*', 'italic text') },
  { label: 'List', icon: List, edit: markLines('- ') },
  { label: 'Heading', icon: Heading, edit: markLines('## ') },
  { label: 'Link', icon: Link, edit: link },
];

interface RichTextFieldProps extends ControlProps<string> {
  /** More buttons, each of which types its text at the cursor. */
  inserts?: { label: string; text: string }[];
}

/** A text area for Markdown, with buttons that write the marks. */
export function RichTextField({ value, onChange, inserts = [], ...labelling }: RichTextFieldProps) {
  const text = value ?? '';
  const input = useRef<TextInput>(null);
  const selected = useRef({ start: text.length, end: text.length });
  // Set only until the field reports it, since a selection that stays controlled fights with typing.
  const [wanted, setWanted] = useState<{ start: number; end: number }>();

  function apply(edit: Edit) {
    const { text: edited, ...selection } = edit({ text, ...selected.current });
    onChange(edited);
    setWanted((selected.current = selection));
    input.current?.focus();
  }

  return (
    <Labelled {...labelling}>
      <Row wrap role="group" aria-label="Formatting">
        {TOOLS.map(({ edit, ...tool }) => (
          <IconButton key={tool.label} {...tool} onPress={() => apply(edit)} />
        ))}
        {inserts.map((one) => (
          <Button key={one.label} kind="quiet" label={one.label} onPress={() => apply(insert(one.text))} />
        ))}
      </Row>
      <TextInput
        ref={input}
        multiline
        aria-label={labelling.label}
        aria-invalid={Boolean(labelling.error)}
        value={text}
        onChangeText={(typed) => {
          setWanted(undefined);
          onChange(typed);
        }}
        onKeyPress={useSubmitKey({ multiline: true })}
        selection={wanted}
        onSelectionChange={({ nativeEvent }) => {
          selected.current = nativeEvent.selection;
          setWanted(undefined);
        }}
        style={[useControlStyle(labelling.error), styles.area]}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: 240, paddingTop: 10, paddingBottom: 10, lineHeight: 24, textAlignVertical: 'top' },
});
