import type { Member } from '@loyalty/domain/api/member';

export function MemberAccessActions(_: { member: Member }) {
  return null;
}
