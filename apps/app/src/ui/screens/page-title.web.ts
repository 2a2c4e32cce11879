import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function usePageTitle(title: string) {
  useFocusEffect(
    useCallback(() => {
      document.title = title;
    }, [title]),
  );
}
