import { accountSchema, type Account } from '@nordet/core/account/account';
import { quietHoursSchema, type QuietHours } from '@nordet/core/account/quietHours';
import {
  signInResultSchema,
  type CodeRequest,
  type CodeSubmission,
  type SignInResult,
} from '@nordet/core/account/signIn';
import type { UserChanges } from '@nordet/core/account/user';
import { briefSettingsSchema, type BriefSettings } from '@nordet/core/brief/briefSettings';
import { placeListSchema, type PlaceListInput } from '@nordet/core/places/placeList';
import { savedPlaceSchema } from '@nordet/core/places/savedPlace';
import { z } from 'zod';

import { emptyBodySchema, type ApiClient } from '../api/apiClient';

/** Drops `readOnly`, which the phone derives from `sortOrder` so that it follows offline edits. */
const accountPlacesSchema = placeListSchema.extend({ places: z.array(savedPlaceSchema) });
type AccountPlaces = z.infer<typeof accountPlacesSchema>;

export async function requestCode(api: ApiClient, body: CodeRequest): Promise<void> {
  await api.sendRequest({
    method: 'POST',
    path: '/auth/code',
    body,
    responseSchema: emptyBodySchema,
  });
}

export function verifyCode(api: ApiClient, body: CodeSubmission): Promise<SignInResult> {
  return api.sendRequest({
    method: 'POST',
    path: '/auth/verify',
    body,
    responseSchema: signInResultSchema,
  });
}

export async function revokeSession(sessionApi: ApiClient): Promise<void> {
  await sessionApi.sendRequest({
    method: 'POST',
    path: '/auth/sign-out',
    responseSchema: emptyBodySchema,
  });
}

export function fetchAccount(sessionApi: ApiClient): Promise<Account> {
  return sessionApi.sendRequest({ path: '/account', responseSchema: accountSchema });
}

export function patchAccount(sessionApi: ApiClient, body: UserChanges): Promise<Account> {
  return sessionApi.sendRequest({
    method: 'PATCH',
    path: '/account',
    body,
    responseSchema: accountSchema,
  });
}

export async function requestAccountDeletion(sessionApi: ApiClient): Promise<void> {
  await sessionApi.sendRequest({
    method: 'DELETE',
    path: '/account',
    responseSchema: emptyBodySchema,
  });
}

export function putQuietHours(sessionApi: ApiClient, body: QuietHours): Promise<QuietHours> {
  return sessionApi.sendRequest({
    method: 'PUT',
    path: '/quiet-hours',
    body,
    responseSchema: quietHoursSchema,
  });
}

export function putBriefSettings(
  sessionApi: ApiClient,
  body: BriefSettings,
): Promise<BriefSettings> {
  return sessionApi.sendRequest({
    method: 'PUT',
    path: '/morning-brief',
    body,
    responseSchema: briefSettingsSchema,
  });
}

export function fetchPlaces(sessionApi: ApiClient): Promise<AccountPlaces> {
  return sessionApi.sendRequest({ path: '/places', responseSchema: accountPlacesSchema });
}

export function putPlaces(sessionApi: ApiClient, body: PlaceListInput): Promise<AccountPlaces> {
  return sessionApi.sendRequest({
    method: 'PUT',
    path: '/places',
    body,
    responseSchema: accountPlacesSchema,
  });
}
