import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { IconButton } from '../basics/button';

interface ReorderButtonsProps<Item> {
  name: string;
  items: Item[];
  at: number;
  onChange: (items: Item[]) => void;
}

/** Moves the item at one place of a list up or down. */
export function ReorderButtons<Item>({ name, items, at, onChange }: ReorderButtonsProps<Item>) {
  const swapWithNext = (place: number) =>
    onChange([
      ...items.slice(0, place),
      ...items.slice(place, place + 2).reverse(),
      ...items.slice(place + 2),
    ]);
  if (items.length < 2) return null;
  return (
    <>
      <IconButton
        label={`Move up: ${name}`}
        icon={ArrowUp}
        disabled={at === 0}
        onPress={() => swapWithNext(at - 1)}
      />
      <IconButton
        label={`Move down: ${name}`}
        icon={ArrowDown}
        disabled={at === items.length - 1}
        onPress={() => swapWithNext(at)}
      />
    </>
  );
}
