type Verdict = 'sessionEnded' | 'appTooOld';
let listener: (verdict: Verdict) => void = () => {};

/** Hears what any call may learn that concerns the whole app. */
export function onVerdict(next: typeof listener) {
  listener = next;
}

export const announce = (verdict: Verdict) => listener(verdict);
