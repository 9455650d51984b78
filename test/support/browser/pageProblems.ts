import type { Page } from 'playwright-core';

interface ProblemLog {
  problems: string[];
  allowedPatterns: RegExp[];
}

/** Chromium logs each 4xx response, which is how a callable reports a refusal to the app. */
const CALLABLE_REFUSAL_PATTERN =
  /^Failed to load resource.*status of 4\d\d.*\/us-central1\//;
/** The Firestore emulator answers 400 when the SDK terminates a channel that is already closed. */
const CHANNEL_TERMINATION_PATTERN =
  /^Failed to load resource.*status of 400.*\/channel\?.*TYPE=terminate/;

const logsByPage = new WeakMap<Page, ProblemLog>();

export function recordConsoleProblems(page: Page) {
  const problems: string[] = [];
  logsByPage.set(page, {
    problems,
    allowedPatterns: [CALLABLE_REFUSAL_PATTERN, CHANNEL_TERMINATION_PATTERN],
  });
  page.on('pageerror', error =>
    problems.push(`Uncaught ${error.stack || error.message}`),
  );
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
}

/** Keeps console errors and warnings that match pattern from failing the test. */
export function allowConsoleMessage(page: Page, pattern: RegExp) {
  logsByPage.get(page)!.allowedPatterns.push(pattern);
}

export function getProblems(page: Page) {
  const { problems, allowedPatterns } = logsByPage.get(page)!;
  return problems.filter(
    problem => !allowedPatterns.some(pattern => pattern.test(problem)),
  );
}

/** Makes the current test fail when it ends. */
export function reportProblem(page: Page, problem: string) {
  logsByPage.get(page)!.problems.push(problem);
}
