import { getApiUrl, getAuthHeaders, requestApi } from '@/api/client';
import type { Session } from '@/api/types';

export type AIMode = 'ok' | 'refusal' | 'timeout' | 'error';

async function requestDevRoute(method: string, path: string, body?: object): Promise<Response> {
  const response = await fetch(getApiUrl(`/dev/${path}`), {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} /dev/${path} returned status ${response.status}`);
  return response;
}

export async function createTestSession(email: string): Promise<Session> {
  const response = await requestDevRoute('POST', 'session', { email });
  const { token } = await response.json();
  const user = await requestApi((api) => api.GET('/me', { headers: getAuthHeaders(token) }));
  return { token, user };
}

export async function getLastCode(email: string): Promise<string> {
  const response = await requestDevRoute('GET', `code?${new URLSearchParams({ email })}`);
  return (await response.json()).code;
}

export async function getAIMode(): Promise<AIMode> {
  const response = await requestDevRoute('GET', 'ai');
  return (await response.json()).mode;
}

export async function setAIMode(mode: AIMode): Promise<void> {
  await requestDevRoute('PUT', 'ai', { mode });
}
