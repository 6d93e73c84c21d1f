import type { Command } from 'commander';

export function addResetOwnerCommand(_program: Command) {}
