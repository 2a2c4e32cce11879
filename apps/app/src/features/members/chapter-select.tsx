import { NO_CHAPTER } from '@rollbook/contract/members';
import type { RollChoices } from '@rollbook/contract/roll';
import { namedOptions, Select, type ControlProps } from '@/ui';

type Choices = Pick<RollChoices, 'chapters' | 'can'>;

export const chapterOptions = ({ chapters, can }: Choices) => [
  ...namedOptions(chapters),
  ...(can.chooseNoChapter ? [{ value: NO_CHAPTER, label: 'No chapter' }] : []),
];

/** Null stands for no chapter. */
export function ChapterSelect({
  choices,
  value,
  onChange,
  ...labelling
}: ControlProps<string | null> & { choices: Choices }) {
  return (
    <Select
      {...labelling}
      options={chapterOptions(choices)}
      value={value === null ? NO_CHAPTER : value}
      onChange={(id) => onChange(id === NO_CHAPTER ? null : id)}
    />
  );
}
