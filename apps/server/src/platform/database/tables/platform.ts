import type { Generated } from 'kysely';

export type PlatformTables = {
  installation: { id: number; mode: 'demo' | 'real'; secret: string; createdAt: number };
  jobs: {
    id: string;
    kind: string;
    payload: string;
    runAt: number;
    attempts: number;
    claim: string | null;
    lastError: string | null;
    createdAt: number;
  };
  changes: { id: Generated<number>; topic: string; subjects: string; at: number };
  files: { id: string; contentType: string; bytes: Buffer; createdAt: number };
};
