import { useEffect } from 'react';

export function useLeaveWarning(hasUnsavedText: boolean) {
  useEffect(() => {
    if (!hasUnsavedText) return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [hasUnsavedText]);
}
