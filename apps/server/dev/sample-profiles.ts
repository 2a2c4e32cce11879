import { builtInField, type FieldValues } from '@rollbook/contract/fields';
import type { Visibility } from '@rollbook/contract/profiles';
import type { Random } from './large/random';

const SPECIALTIES = [
  'Inspection',
  'Concrete',
  'Steel',
  'Cable-stayed',
  'Masonry arches',
  'Foundations',
  'Seismic design',
  'Movable bridges',
];
const ROLES = [
  'Bridge engineer',
  'Senior structural engineer',
  'Principal inspector',
  'Site engineer',
  'Technical director',
  'Asset manager',
  'Lecturer in structures',
  'Geotechnical lead',
  'Independent checker',
];
const EMPLOYERS = [
  'Arden & Pike',
  'Northgate County Highways',
  'Spandrel Partners',
  'Meridian Rail',
  'University of Northgate',
  'Tidewater Crossings',
  'Brückenwerk Süd',
  'Keystone Surveys',
];
const PLACES = [
  'London',
  'Leeds',
  'Manchester',
  'Glasgow',
  'Newcastle',
  'Bristol',
  'Dublin',
  'Zürich',
  'São Paulo',
  'Nairobi',
  'Kraków',
  'Singapore',
];
const WORK = [
  'I assess and strengthen railway viaducts that are older than anyone who uses them.',
  'Most of my year goes on footbridges, from the first sketch to the load test.',
  'I look after several hundred rural crossings, and worry mainly about scour.',
  'After ten years on long-span sites I now check temporary works.',
];
const ASIDES = [
  'Happy to talk to students.',
  'Ask me about bearings.',
  'Preparing for my professional review.',
  '',
];

export const PROFILE_FIELDS = [
  builtInField('specialties', 'Specialties', { kind: 'choices', options: SPECIALTIES }),
  builtInField('mentoring', 'Mentoring', { kind: 'choice', options: ['Offers mentoring', 'Seeks a mentor'] }),
].map((field) => ({ ...field, scope: 'profile' as const }));

/** For the demo and the large association. About one in three goes public, and one in ten hides their employer. */
export function inventProfile(random: Random) {
  const isPublic = random.chance(0.3);
  const values: FieldValues = {
    headline: random.popular(ROLES),
    employer: random.pick(EMPLOYERS),
    location: random.popular(PLACES),
    specialties: [...new Set([random.popular(SPECIALTIES), random.pick(SPECIALTIES)])],
    ...(random.chance(0.5) && { about: `${random.pick(WORK)} ${random.pick(ASIDES)}` }),
    ...(random.chance(0.2) && { mentoring: random.chance(0.5) ? 'Offers mentoring' : 'Seeks a mentor' }),
  };
  const visibility: Record<string, Visibility> = {
    ...(isPublic && { headline: 'public', location: 'public', specialties: 'public' }),
    ...(random.chance(0.1) && { employer: 'hidden' }),
  };
  return { values, visibility, listed: random.chance(0.97), onPublicPage: isPublic };
}
