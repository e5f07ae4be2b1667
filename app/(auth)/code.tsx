import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeEntry } from '@/components/auth/CodeEntry';
import { emailSchema } from '@/lib/signIn';

export default function CodeScreen(): ReactElement {
  const email = emailSchema.safeParse(useLocalSearchParams().email).data;
  return email ? <CodeEntry key={email} email={email} /> : <Redirect href="/welcome" />;
}
