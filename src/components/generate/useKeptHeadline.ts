import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import {
  parseKeptHeadline,
  type GenerateFormValues,
  type GenerateParams,
  type KeptHeadline,
} from '@/lib/generateForm';

interface KeptHeadlineState {
  keptHeadline: KeptHeadline;
  resetHeadline: () => void;
}

/** Returns a link's headline while the form has the link's title, for which it was written. */
export function useKeptHeadline(
  params: GenerateParams,
  control: Control<GenerateFormValues>,
): KeptHeadlineState {
  const [isReset, setIsReset] = useState(false);
  const hasLinkTitle = useWatch({ control, compute: ({ title }) => title === params.title });

  return {
    keptHeadline: hasLinkTitle && !isReset ? parseKeptHeadline(params) : {},
    resetHeadline: () => setIsReset(true),
  };
}
