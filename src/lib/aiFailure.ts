import { describeError, type ErrorDescription } from '@/api/errors';

import { QUOTA_UNITS, type QuotaName } from './quota';

export interface AIFailure extends ErrorDescription {
  /** True only when the server's answer proves that no quota was used. */
  isUncharged: boolean;
  /** The failed thumbnail of a generation. */
  thumbnailId?: string;
}

type FailureText = Partial<Pick<ErrorDescription, 'title' | 'message' | 'isRetryable'>>;
type FailureTexts = Partial<Record<ErrorDescription['code'], FailureText>>;

const SHARED_TEXTS: FailureTexts = {
  network: {
    title: 'We lost the connection',
    message: 'It may still finish on our side. Try again to pick up where it left off.',
  },
  timeout: {
    message: 'We heard nothing for a minute. Try again to pick up where it left off.',
  },
  rate_limited: {
    title: 'Too many tries for now',
    message: 'Give it a little while, then try again.',
    isRetryable: true,
  },
};

const TEXTS_BY_QUOTA: Record<QuotaName, FailureTexts> = {
  generations: {
    ai_refused: {
      title: "Couldn't create this image — try a different title or style.",
      message: '',
    },
    pro_required: {
      title: 'Brand styles and elements need Pro',
      message: 'Pick one of the built-in styles to carry on.',
    },
    not_found: {
      title: 'A style or element is gone',
      message: 'It was deleted. Pick another to carry on.',
    },
  },
  gradings: {
    ai_refused: { title: "Couldn't grade this image", message: 'Try a different image.' },
    not_found: { title: 'That thumbnail is gone', message: 'It was deleted. Choose another.' },
  },
  comparisons: {
    ai_refused: {
      title: "Couldn't compare these images",
      message: 'The AI declined one of them. Try a different image.',
    },
    not_found: { title: 'One thumbnail is gone', message: 'It was deleted. Choose another.' },
  },
};

/** Returns the text that the user sees when the AI action that spends `quota` fails with `error`. */
export function describeAIError(quota: QuotaName, error: unknown): ErrorDescription {
  const description = describeError(error);
  return {
    ...description,
    ...SHARED_TEXTS[description.code],
    ...TEXTS_BY_QUOTA[quota][description.code],
  };
}

/** Returns the reason for `failure` and its cost, for a notice or a toast. */
export function summarizeAIFailure(quota: QuotaName, { title, isUncharged }: AIFailure): string {
  const reason = title.replace(/\.?$/, '.');
  return isUncharged ? `${reason} This didn't use a ${QUOTA_UNITS[quota]}.` : reason;
}
