/** A phone has no Tab key to spare anyone. */
export const SkipLink = () => null;
