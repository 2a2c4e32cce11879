/** Longer than a camera takes to refocus, and shorter than it takes to put a phone away and bring it back. */
const GONE_AFTER_MS = 3000;

/** A camera reports a code several times a second. This tells one that was just held up from one still in view. */
export class Sightings {
  private readonly lastSeen = new Map<string, number>();

  /** Whether a code that was noted has stayed in view since. Asking counts as seeing it. */
  isStillInView(code: string, now: number) {
    for (const [seen, at] of this.lastSeen) if (now - at > GONE_AFTER_MS) this.lastSeen.delete(seen);
    if (this.lastSeen.has(code)) this.note(code, now);
    return this.lastSeen.has(code);
  }

  note(code: string, now: number) {
    this.lastSeen.set(code, now);
  }

  forget() {
    this.lastSeen.clear();
  }
}
