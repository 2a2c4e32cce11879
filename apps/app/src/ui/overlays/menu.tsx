import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../basics/button';
import type { Glyph } from '../basics/icon';
import type { Action } from '../basics/touchable';
import { RowsCard } from '../display/card';
import { ListRow } from '../display/list-row';
import { Sheet } from './sheet';

export interface MenuItem extends Action {
  label: string;
  icon: Glyph;
  /** A question or a form that takes the menu's place. */
  opens?: (close: () => void) => ReactNode;
}

interface MenuProps {
  title: string;
  items: (MenuItem | false)[];
}

export function Menu({ title, items, onClose }: MenuProps & { onClose: () => void }) {
  const [pressed, setChosen] = useState<MenuItem>();
  // What it opened follows the data, for as long as the item is still offered.
  const chosen = items.find((item) => item && item.label === pressed?.label) || pressed;

  const [leavingFor, setLeavingFor] = useState<MenuItem>();

  function finish(item: MenuItem) {
    onClose();
    item.onPress?.();
  }
  function choose(item: MenuItem) {
    if (item.opens) setChosen(item);
    // On iOS a share sheet or a picker that opens while the menu closes is closed in its place.
    else if (process.env.EXPO_OS === 'ios' && item.onPress) setLeavingFor(item);
    else finish(item);
  }

  return (
    <Sheet title={chosen?.label ?? title} onClose={onClose} onGone={leavingFor && (() => finish(leavingFor))}>
      {chosen?.opens?.(onClose) ?? (
        <RowsCard>
          {items.map(
            (item) =>
              item && (
                <ListRow
                  key={item.label}
                  title={item.label}
                  icon={item.icon}
                  href={item.href}
                  onPress={() => choose(item)}
                />
              ),
          )}
        </RowsCard>
      )}
    </Sheet>
  );
}

/** The menu is a child, so that a long list makes none until one is opened. */
export function MenuButton({
  label,
  children,
}: {
  label: string;
  children: (close: () => void) => ReactNode;
}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={Ellipsis} color="muted" onPress={() => setOpen(true)} />
      {isOpen && children(() => setOpen(false))}
    </>
  );
}

/** A `MenuButton` whose items are at hand. With none, it is not there. */
export function OptionsMenu({ label, ...menu }: MenuProps & { label?: string }) {
  if (!menu.items.some(Boolean)) return null;
  return (
    <MenuButton label={label ?? `Options for ${menu.title}`}>
      {(close) => <Menu {...menu} onClose={close} />}
    </MenuButton>
  );
}
