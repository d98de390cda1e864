// Thunks that take a draft from the device to the venue.
import type { Claim } from '@loyalty/domain/api/claim';
import { PHOTO_TYPE, photoRoutes } from '@loyalty/domain/api/photo';
import type { CheckedClaimForm } from '@loyalty/domain/claim-form';
import { nanoid } from '@reduxjs/toolkit';
import type { AppDispatch, RootState } from '@/store';
import { draftRemoved, draftSaved, selectDraft } from '@/store/drafts';
import { requestFor } from './api';
import { claimApi } from './claim';
import { failureOf, isRetryable } from './failure';
import { callServer } from './http';
import { discardKeptPhoto, readPhoto } from './photo-storage';

const UPLOAD_TIMEOUT_MS = 60_000;
const UPLOAD_PAUSES_MS = [0, 5000, 30_000];

export const discardDraft = (draftId: string) => (dispatch: AppDispatch) => {
  dispatch(draftRemoved(draftId));
  discardKeptPhoto(draftId).catch(() => undefined);
};

/** The points never depend on the photo, so after a few tries it is given up without a word. */
const uploadPhoto =
  (claimId: string, photo: ArrayBuffer) =>
  async (dispatch: AppDispatch, getState: () => RootState) => {
    const { generation } = getState().session;
    const request = {
      ...requestFor(photoRoutes.upload, { params: { id: claimId } }),
      headers: { 'Content-Type': PHOTO_TYPE },
      data: photo,
      timeout: UPLOAD_TIMEOUT_MS,
    };
    for (const pause of UPLOAD_PAUSES_MS) {
      await new Promise((resume) => setTimeout(resume, pause));
      // By now the phone may be another member's.
      if (getState().session.generation !== generation) return;
      const failure = await dispatch(callServer(request)).then(() => undefined, failureOf);
      if (!failure) return void dispatch(claimApi.util.invalidateTags(['Claim']));
      if (!isRetryable(failure)) return;
    }
  };

interface Submission {
  id: string;
  values: CheckedClaimForm;
  photoUri?: string;
}

/** The draft is written first and removed only on an answer, so nothing is lost in between. */
export const submitDraft =
  ({ photoUri, ...draft }: Submission) =>
  async (dispatch: AppDispatch, getState: () => RootState): Promise<Claim> => {
    const body = JSON.stringify(draft.values);
    const earlier = selectDraft(getState(), draft.id)?.lastSent;
    const lastSent = earlier?.body === body ? earlier : { body, key: nanoid() };
    dispatch(draftSaved({ ...draft, lastSent }));

    const [claim, photo] = await Promise.all([
      dispatch(
        claimApi.endpoints.submitClaim.initiate({
          body: draft.values,
          headers: { 'idempotency-key': lastSent.key },
        }),
      ).unwrap(),
      photoUri ? readPhoto(photoUri).catch(() => undefined) : undefined,
    ]);

    dispatch(discardDraft(draft.id));
    if (photo) void dispatch(uploadPhoto(claim.id, photo));
    return claim;
  };
