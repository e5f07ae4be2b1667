import type { PlanId } from '../../src/api/types';

export interface AISettings {
  mode?: 'ok' | 'refusal' | 'timeout' | 'error';
  delayMs?: number;
  /** The results of the next gradings. */
  overallScores?: number[];
}

export function getApiUrl(path = ''): string {
  return `http://127.0.0.1:${process.env.E2E_API_PORT}${path}`;
}

async function sendDevRequest(method: string, path: string, body?: object): Promise<Response> {
  const response = await fetch(getApiUrl(path), {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response;
}

/** Configures the fake AI. Every test starts with the defaults: success without delay. */
export async function configureAI(settings: AISettings = {}): Promise<void> {
  await sendDevRequest('PUT', '/dev/ai', {
    mode: 'ok',
    delayMs: 0,
    overallScores: [],
    ...settings,
  });
}

/** Returns the number of model calls since the server started. */
export async function getAICallCounts(): Promise<{
  imageCallCount: number;
  gradeCallCount: number;
}> {
  return (await sendDevRequest('GET', '/dev/ai')).json();
}

/** Returns the last sign-in code sent to `email`. */
export async function getSignInCode(email: string): Promise<string> {
  const response = await sendDevRequest('GET', `/dev/code?email=${encodeURIComponent(email)}`);
  return (await response.json()).code;
}

export async function setPlan(email: string, plan: PlanId): Promise<void> {
  await sendDevRequest('PUT', '/dev/plan', { email, plan });
}
