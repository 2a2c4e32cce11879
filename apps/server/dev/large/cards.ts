import { insertRows } from './insert-rows';
import type { Part } from './roll';

const SCANS = 200_000;
const DAYS = 1000;

export const generateScans: Part = ({ ctx, random, scaled, instantIn, people, owners }) =>
  insertRows(
    ctx,
    'scans',
    Array.from({ length: scaled(SCANS) }, (_, index) => {
      const at = instantIn(DAYS * (index / scaled(SCANS) - 1));
      const isKnown = random.chance(0.98);
      return {
        id: random.idAt(at),
        scannerId: random.popular(owners).id,
        membershipId: isKnown ? random.popular(people).id : null,
        method: 'code',
        finding: isKnown ? 'active' : 'unknown_code',
        at,
      };
    }),
  );
