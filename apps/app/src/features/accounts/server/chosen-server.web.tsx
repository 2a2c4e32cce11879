// The web app comes from its own server.

export { Fragment as WithServer } from 'react';

export const ChosenServer = () => null;
