import type { Choices, Facts, Plan } from './plan';

export type SectionProps = { facts: Facts; plan: Plan; choose: (changes: Choices) => void };
