import type { Language } from '@ferreteria/contract';
import type { Role } from '@ferreteria/domain';
import type { Generated } from 'kysely';
import type { Flag } from '../queries';

/** `data` is the contract's form as JSON. */
type SavedForm = { id: string; customerId: string; data: string; createdAt: number };

export type PeopleTables = {
  customers: {
    id: string;
    email: string | null;
    emailConfirmed: Flag;
    phone: string | null;
    name: string;
    passwordHash: string | null;
    language: Language;
    notifications: Flag;
    createdAt: number;
  };
  sessions: { id: string; customerId: string; pushToken: string | null; usedAt: number };
  refresh_tokens: { hash: string; sessionId: string; parentHash: string | null; supersededAt: number | null };
  addresses: SavedForm;
  tax_profiles: SavedForm;
  /** One-time codes and tokens; `subject` and `secret` are keyed hashes. */
  one_time_secrets: {
    subject: string;
    secret: string;
    ownerId: string | null;
    tries: number;
    expiresAt: number;
  };
  throttles: { subject: string; count: number; resetsAt: number };
  staff: {
    id: string;
    email: string;
    name: string;
    role: Role;
    branchId: string | null;
    passwordHash: string;
    active: Flag;
    version: number;
  };
  staff_sessions: { hash: string; staffId: string; expiresAt: number };
  api_keys: { id: string; name: string; hash: string; createdAt: number };
  audit: {
    id: Generated<number>;
    staffId: string;
    staffName: string;
    action: string;
    subject: string;
    before: string;
    after: string;
    searchText: string;
    at: number;
  };
  outbox: {
    id: Generated<number>;
    channel: 'sms' | 'email' | 'push';
    recipient: string;
    subject: string;
    body: string;
    at: number;
  };
};
