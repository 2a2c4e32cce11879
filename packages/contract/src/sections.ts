import { z } from 'zod';

/** The parts of the product that an owner can switch off. */
export const SECTIONS = {
  applications: { name: 'Applications', description: 'People apply online and staff approve them.' },
  directory: { name: 'Directory', description: 'Members find each other by name, work and place.' },
  cards: { name: 'ID cards', description: 'Members carry a card that staff can scan.' },
  feed: { name: 'Feed', description: 'Members post, vote and comment in spaces.' },
  chat: { name: 'Chat', description: 'Members write to each other in private.' },
  events: { name: 'Events', description: 'Members register, pay and are checked in at the door.' },
  courses: { name: 'Courses', description: 'Members enrol, learn and join live classes.' },
  videos: { name: 'Videos', description: 'Members watch and discuss the videos that staff publish.' },
  credits: { name: 'Credits', description: 'Members earn professional credits, and keep a transcript.' },
  library: { name: 'Library', description: 'Members read the documents that staff publish.' },
} as const;

export type Section = keyof typeof SECTIONS;
export const Section = z.enum(Object.keys(SECTIONS) as Section[]);
