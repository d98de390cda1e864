import type { LedgerEntry } from '@loyalty/domain/api/ledger';
import type { Role } from '@loyalty/domain/roles';
import type { Tier } from '@loyalty/domain/tiers';
import type { Generated, Selectable } from 'kysely';
import type { Flag } from './flag';

export interface MemberTables {
  /** Single values: the signing key, a job's progress, the receipt's label. */
  state: { name: string; value: string };

  tierRules: {
    tier: Tier;
    minSpend90dCents: number;
    multiplierHundredths: number;
    rsvpLeadHours: number;
    bottleDiscountPercent: number;
    hasBirthdayEntree: Flag;
    hasFreeGlass: Flag;
    /** A JSON array of the manager's own lines. */
    extraPerks: string;
  };

  members: {
    id: string;
    name: string;
    /** The name without case or accents, since the engines fold those differently. */
    searchName: string;
    email: string | null;
    passwordHash: string | null;
    birthMonth: number | null;
    birthDay: number | null;
    role: Role;
    referralCode: string;
    referredBy: string | null;
    balance: Generated<number>;
    spend90dCents: Generated<number>;
    tier: Generated<Tier>;
    createdAt: number;
    deletedAt: number | null;
  };

  sessions: { id: string; memberId: string; expiresAt: number };

  /** Rate limits, kept here so that several servers share them. */
  attempts: { key: string; count: number; resetAt: number };

  ledger: {
    id: string;
    memberId: string;
    type: LedgerEntry['type'];
    points: number;
    refId: string | null;
    /** Never personal data, since a ledger row cannot be erased. */
    description: string;
    createdAt: number;
  };

  referrals: {
    id: string;
    referrerId: string;
    refereeId: string;
    /** The year of joining until it is settled, then the year of settling. */
    year: number;
    credited: Generated<Flag>;
    settledAt: number | null;
  };

  /** Who did what to which member, and why. */
  managerActions: {
    id: string;
    actorId: string;
    memberId: string;
    action: string;
    refId: string | null;
    points: number | null;
    note: string | null;
    idempotencyKey: string | null;
    createdAt: number;
  };
}

export type MemberRow = Selectable<MemberTables['members']>;
export type TierRuleRow = MemberTables['tierRules'];
export type LedgerRow = MemberTables['ledger'];
