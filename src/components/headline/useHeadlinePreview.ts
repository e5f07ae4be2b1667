import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useVersionPreview } from '@/api/versionPreview';
import { buildVersionRequest, type HeadlineValues } from '@/lib/headline';
import { countCharacters } from '@/lib/text';

const TYPING_DEBOUNCE_MS = 200;

type HeadlineForm = Pick<UseFormReturn<HeadlineValues>, 'getValues' | 'subscribe'>;

type PreviewStatus = 'loading' | 'ready' | 'tooLong' | 'offline' | 'failed';

export interface HeadlinePreviewState {
  status: PreviewStatus;
  /** The latest image. It is outdated unless `status` is ready. */
  imageUri: string | undefined;
  /** Whether the latest image has no headline because no font covers its text. */
  isHeadlineOmitted: boolean;
  retry: () => void;
}

/** Keeps the server's rendering synchronized with `form`. A keystroke alone renders nothing. */
export function useHeadlinePreview(
  thumbnailId: string,
  form: HeadlineForm,
  maxLength: number,
): HeadlinePreviewState {
  const request = buildVersionRequest(useDebouncedValues(form));
  const isTooLong = countCharacters(request.headline) > maxLength;
  const { data, isPaused, isError, isFetching, refetch } = useVersionPreview(
    thumbnailId,
    isTooLong ? undefined : request,
  );

  function getStatus(): PreviewStatus {
    if (isTooLong) return 'tooLong';
    if (isPaused) return 'offline';
    if (isFetching) return 'loading';
    return isError ? 'failed' : 'ready';
  }

  return {
    status: getStatus(),
    imageUri: data && `data:image/jpeg;base64,${data.image}`,
    isHeadlineOmitted: data?.headlineOmitted ?? false,
    retry: () => void refetch(),
  };
}

/** Returns the form's values after a pause in typing, or at once after any other change. */
function useDebouncedValues({ getValues, subscribe }: HeadlineForm): HeadlineValues {
  const [values, setValues] = useState(() => getValues());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ name }) => {
        clearTimeout(timer);
        timer = setTimeout(() => setValues(getValues()), name === 'text' ? TYPING_DEBOUNCE_MS : 0);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [getValues, subscribe]);

  return values;
}
