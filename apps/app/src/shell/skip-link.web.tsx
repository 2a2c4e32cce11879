import { useState } from 'react';
import { Button, Column } from '@/ui';
import { skipToContent } from '@/ui/keyboard/focus.web';

/** The first stop of the Tab key, which shows only then. */
export function SkipLink() {
  const [isShown, setShown] = useState(false);
  return (
    <Column
      onFocus={() => setShown(true)}
      onBlur={() => setShown(false)}
      style={{ position: 'absolute', zIndex: 1, left: 8, top: isShown ? 8 : -96 }}
    >
      <Button label="Skip to content" onPress={skipToContent} />
    </Column>
  );
}
