import { generateThumbnail, isPending, useUnfinishedGenerations } from '@/api/generations';
import type { GenerateRequest, Thumbnail } from '@/api/types';
import { isSameRequest } from '@/lib/generateForm';
import { getStepIndex } from '@/lib/generationStages';
import { playHaptic } from '@/lib/haptics';
import type { AIRequestOptions } from '@/services/aiRequest';
import { clearGeneratedDraft } from '@/stores/generateDraft';

import { useAIRequest, type AIRequest } from './useAIRequest';

export interface Generation extends AIRequest<GenerateRequest> {
  stepIndex: number;
}

/** Runs a generation. A toast reports the result unless `onSuccess` is there to show it. */
export function useGeneration(onSuccess?: (thumbnail: Thumbnail) => void): Generation {
  const unfinishedGenerations = useUnfinishedGenerations();
  const request = useAIRequest({ quota: 'generations', send: sendRequest, onSuccess });

  async function sendRequest(body: GenerateRequest, options: AIRequestOptions): Promise<Thumbnail> {
    const thumbnail = await generateThumbnail(body, options);
    clearGeneratedDraft(body.title);
    playHaptic('success');
    return thumbnail;
  }

  // After a restart only the server knows the key of a request that is running or has failed.
  function startGeneration(body: GenerateRequest, idempotencyKey?: string): void {
    const unfinished = unfinishedGenerations.find((item) => isSameRequest(item.request, body));
    request.start(unfinished?.request ?? body, unfinished?.idempotencyKey ?? idempotencyKey);
  }

  // Polling supplies the stage while the WebSocket is down.
  const polledStages = unfinishedGenerations
    .filter((item) => isPending(item) && item.idempotencyKey === request.idempotencyKey)
    .map((item) => item.stage);

  return {
    ...request,
    start: startGeneration,
    stepIndex: getStepIndex(request.stage, ...polledStages),
  };
}
