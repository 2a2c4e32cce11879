import { use, useState, type KeyboardEvent, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../basics/button';
import { Column } from '../basics/layout';
import { ScreenSurroundings } from '../screens/screen';
import { useWidth } from '../theme/theme';
import { skipToContent, skipToNavigation } from './focus.web';

/** Shows only while it has the focus, in the corner of something that hides its overflow. */
function SkipLink(button: ButtonProps) {
  const [isShown, setShown] = useState(false);
  return (
    <Column
      onFocus={() => setShown(true)}
      onBlur={() => setShown(false)}
      style={{ position: 'absolute', zIndex: 1, left: 0, top: isShown ? 0 : -96 }}
    >
      <Button {...button} />
    </Column>
  );
}

export const SkipToContent = () => <SkipLink label="Skip to content" onPress={skipToContent} />;

function toSkipLinkOnEscape({ key, target, currentTarget: list }: KeyboardEvent<HTMLElement>) {
  // Keys also bubble here from a row's dialog, which stands elsewhere in the page.
  if (key === 'Escape' && list.contains(target as Node)) list.querySelector('button')?.focus();
}

/** Puts a way to the sidebar before a long list. Escape reaches it from any row. */
export function WithWayOut({ children }: { children: ReactNode }) {
  const hasSideBar = useWidth() !== 'narrow' && use(ScreenSurroundings).hasNavigation;
  return (
    <div style={{ display: 'contents' }} onKeyDown={hasSideBar ? toSkipLinkOnEscape : undefined}>
      {hasSideBar && <SkipLink label="Skip to navigation" onPress={skipToNavigation} />}
      {children}
    </div>
  );
}
