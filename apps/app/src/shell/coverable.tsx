export { Fragment as Coverable } from 'react';

export const PRESENTATION = 'card';
