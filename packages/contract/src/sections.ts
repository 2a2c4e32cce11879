import { z } from 'zod';

/** The parts of the product that an owner can switch off. */
export const SECTIONS = {
  applications: { name: 'Applications', description: 'People apply online and staff approve them.' },
  cards: { name: 'ID cards', description: 'Members carry a card that staff can scan.' },
} as const;

export type Section = keyof typeof SECTIONS;
export const Section = z.enum(Object.keys(SECTIONS) as Section[]);
