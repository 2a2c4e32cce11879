import type { Community, Json } from '#platform';

declare module '#platform' {
  interface Tables {
    communities: Omit<Community, 'sectionsOff'> & {
      sectionsOff: Json<Community['sectionsOff']>;
      sortName: string;
      createdAt: string;
    };
  }
}
