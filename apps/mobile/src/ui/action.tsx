import { useRef, useState } from 'react';
import { problemText } from '@/i18n/wording';
import { Notice } from './notice';

/** Work that a tap starts: never twice at once, and with its failure kept to be shown. */
export function useAction<Args extends unknown[]>(act: (...args: Args) => Promise<unknown>) {
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });
  const running = useRef(false);
  const run = async (...args: Args) => {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await act(...args);
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error });
    } finally {
      running.current = false;
    }
  };
  return { ...state, run };
}

export function Failure({ error }: { error: unknown }) {
  return error ? <Notice tone="error" text={problemText(error)} /> : null;
}
