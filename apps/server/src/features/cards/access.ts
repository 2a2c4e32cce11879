import { either, hasDuty, hasDutyEverywhere, memberWho } from '#platform';

export const SCANNING_DUTIES = ['door', 'membership'] as const;

/** Whoever was once admitted keeps their card, which shows their true status. */
export const holdsACard = memberWho(({ isAdmitted }) => isAdmitted);
export const checksCards = either(...SCANNING_DUTIES.map(hasDuty));
export const checksCardsEverywhere = either(...SCANNING_DUTIES.map(hasDutyEverywhere));
