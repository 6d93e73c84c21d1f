import { useEffect, useState } from 'react';

const pauseMs = 300;
const minLength = 2;

const termOf = (typed: string) => (typed.trim().length >= minLength ? typed.trim() : '');

/** What is typed, and the term to search for: set after a pause, and empty while it is too short. */
export function useSearchTerm(initial: string) {
  const [typed, setTyped] = useState(initial);
  const [term, setTerm] = useState(termOf(initial));
  useEffect(() => {
    const timer = setTimeout(() => setTerm(termOf(typed)), pauseMs);
    return () => clearTimeout(timer);
  }, [typed]);
  const searchNow = (text: string) => {
    setTyped(text);
    setTerm(termOf(text));
    return termOf(text);
  };
  return { typed, setTyped, term: termOf(typed) && term, searchNow };
}
