/** Names the browser's tab. A phone has nowhere to show it. */
export const usePageTitle: (title: string) => void = () => undefined;
