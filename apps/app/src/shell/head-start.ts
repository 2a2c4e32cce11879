/** A phone has every screen's code already. */
export const HeadStart = () => null;
