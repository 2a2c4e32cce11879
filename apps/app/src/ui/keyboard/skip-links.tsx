import type { ReactNode } from 'react';

// A phone has no Tab key to spare anyone.

export const SkipToContent = () => null;
export const WithWayOut = ({ children }: { children: ReactNode }) => children;
