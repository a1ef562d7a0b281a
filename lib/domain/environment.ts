import type { Locale } from './locale';

/** The nondeterministic inputs of the domain's rules, passed in so that the rules do no I/O. */
export type Environment = {
  locale: Locale;
  getCurrentTime: () => Date;
  createId: () => string;
};
