import { endSession } from '@/api/session';
import { EMPTY_GENERATE_FORM } from '@/lib/generateForm';
import { startSession } from '@/services/session';
import { buildUser, createFakeDevice } from '@/test';

import { getDraft, saveDraft } from './generateDraft';

const DRAFT = { ...EMPTY_GENERATE_FORM, title: 'Unreleased video' };

function signIn(userId: string) {
  return startSession(createFakeDevice(), { token: 'token', user: buildUser({ id: userId }) });
}

beforeAll(() => jest.useFakeTimers());

beforeEach(async () => {
  await signIn('owner');
  saveDraft(DRAFT);
});

it('returns the draft to its owner after the session expired', async () => {
  await endSession({ hasExpired: true });

  await signIn('owner');

  expect(getDraft()).toEqual(DRAFT);
});

it("hides an expired session's draft from another account", async () => {
  await endSession({ hasExpired: true });

  await signIn('other-user');

  expect(getDraft()).toEqual(EMPTY_GENERATE_FORM);
});

it('discards the draft on sign-out', async () => {
  await endSession();

  await signIn('owner');

  expect(getDraft()).toEqual(EMPTY_GENERATE_FORM);
});
