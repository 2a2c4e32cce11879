import { use } from 'react';
import { CurrentForm } from '../forms/form';

/**
 * A key handler that submits the form on Enter and leaves the focus where it is. Where Enter starts a line, it takes Ctrl
 * or Command too. A phone's own keyboard reports no modifiers, and is left alone.
 */
export function useSubmitKey({ multiline = false } = {}) {
  const form = use(CurrentForm);
  return (event: { nativeEvent: object; preventDefault: () => void }) => {
    const { key, ctrlKey, metaKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (!form || key !== 'Enter' || isComposing || ctrlKey === undefined) return;
    if (multiline && !ctrlKey && !metaKey) return;
    event.preventDefault();
    if (!form.busy) form.submit();
  };
}
