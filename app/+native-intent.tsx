import { AUTH_RETURN_PATH } from '@/services/socialSignIn';

/** Android also delivers a sign-in redirect as a deep link. The auth session consumes it, not a route. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(`/${AUTH_RETURN_PATH}`) ? null : path;
}
