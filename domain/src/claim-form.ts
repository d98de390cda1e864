// The confirmation form: what a reading fills in, and how what was typed becomes a claim.
import { z } from 'zod';
import { claimInputSchema } from './api/claim';
import { addDays, businessDayOf, dayOf, type Day, type LocalTime } from './calendar';
import { CLAIM_WINDOW_DAYS, isTooOld } from './matching';
import type { Reading } from './reader/types';
import { parseTypedAmount, typedAmountOf } from './typed-amount';
import { reasonText } from './verdict';

export interface ClaimFormValues {
  checkNumber: string;
  total: string;
  /** Empty until it is read or chosen: it is never silently today. */
  visitDate: Day;
}

export const EMPTY_CLAIM_FORM: ClaimFormValues = { checkNumber: '', total: '', visitDate: '' };

/** The days that can be claimed, latest first. Until 4 am, today is still the evening before. */
export const claimableDays = (now: LocalTime): Day[] =>
  Array.from({ length: CLAIM_WINDOW_DAYS + 1 }, (_, back) => addDays(businessDayOf(now), -back));

export const isPastClaiming = (day: Day, now: LocalTime): boolean =>
  isTooOld(day, businessDayOf(now));

/** A date that has not come yet was misread, so it is left for the member to choose. */
export function formValuesFrom(reading: Reading, now: LocalTime): ClaimFormValues {
  const [total] = reading.totalsCents;
  const date = reading.date?.value;
  return {
    checkNumber: reading.checkNumbers[0]?.value ?? '',
    total: total ? typedAmountOf(total.value) : '',
    visitDate: date && date <= dayOf(now) ? date : '',
  };
}

const typedTotal = z
  .string()
  .trim()
  .min(1, 'Enter the total.')
  .transform(parseTypedAmount)
  .pipe(z.number('Enter an amount, such as 48.20.'))
  .pipe(claimInputSchema.shape.enteredTotalCents);

export const claimFormSchema = (now: LocalTime) =>
  z
    .object({
      checkNumber: claimInputSchema.shape.checkNumber,
      total: typedTotal,
      visitDate: z
        .string()
        .min(1, { message: 'Choose the day of your visit.', abort: true })
        .refine((day) => !isPastClaiming(day, now), reasonText('too_old', 0)),
    })
    .transform(({ total, ...rest }) => ({ ...rest, enteredTotalCents: total }));
