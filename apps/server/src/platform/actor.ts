import type { User } from '@rollbook/contract/accounts';
import type { CommunitySettings } from '@rollbook/contract/communities';
import type { Duty, MemberStatus, Role } from '@rollbook/contract/roles';

export interface Community extends CommunitySettings {
  id: string;
  slug: string;
  logoId: string | null;
  staffNeedTwoStep: boolean;
  /** Changes whenever something that servers remember about the community does. */
  revision: string;
}

export interface Membership {
  id: string;
  role: Role;
  status: MemberStatus;
  /** On the roll, whatever their status now. */
  isAdmitted: boolean;
  /** Expired, but still allowed to take part. */
  inGrace: boolean;
  categoryId: string | null;
  chapterId: string | null;
  /** They hold duties, but lack the two-step sign-in that the community requires of its staff. */
  needsTwoStep: boolean;
  /** Only those in force today: none while suspended, or while two-step sign-in is needed. */
  duties: { duty: Duty; chapterId: string | null }[];
}

/** Who is asking, as of this request. */
export interface Actor {
  user: (User & { signInId: string }) | null;
  membership: Membership | null;
  userAgent?: string | undefined;
}

export interface SignedIn extends Actor {
  user: NonNullable<Actor['user']>;
}

/** Someone with a record in the community, whatever their status. */
export interface Member extends SignedIn {
  membership: Membership;
}
