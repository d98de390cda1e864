import { moveSchema, type DeskClaim, type DeskMember } from '@loyalty/domain/api/desk';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FieldError, FieldFrame } from '@/components/shared/fields/FieldFrame';
import { FormDialog } from '@/components/shared/FormDialog';
import { QueryState } from '@/components/shared/QueryState';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useDeskMembersInfiniteQuery, useMoveCheckMutation } from '@/services/desk';
import { MemberRow, MemberSearchBox } from './MemberRow';
import { ReasonField } from './ReasonField';
import { lossText } from './wording';

export interface Moving {
  /** The credited claim. */
  from: DeskClaim;
  /** Known in a dispute; otherwise the manager picks. */
  to?: DeskMember;
}

interface OwnerPickerProps {
  holderId: string;
  error?: string;
  onPick: (owner: DeskMember) => void;
}

function OwnerPicker({ holderId, error, onPick }: OwnerPickerProps) {
  const [search, setSearch] = useState('');
  const found = useDeskMembersInfiniteQuery({ query: { search, limit: 8 } }, { skip: !search });
  const others = found.currentData?.pages[0]?.items.filter(({ id }) => id !== holderId) ?? [];
  return (
    <>
      <FieldFrame label="Whose check is it?" error={error}>
        <MemberSearchBox onSearch={setSearch} />
      </FieldFrame>
      {!!search && (
        <QueryState
          query={found}
          empty="No other member matches."
          isEmpty={() => others.length === 0}
        >
          {() =>
            others.map((member) => (
              <MemberRow key={member.id} member={member} onPress={() => onPick(member)} />
            ))
          }
        </QueryState>
      )}
    </>
  );
}

/** Both steps share one dialog: iOS may refuse to present a second while the first is closing. */
export function MoveDialog({ from, to, onClose }: Moving & { onClose: () => void }) {
  const [move] = useMoveCheckMutation();
  const [owner, setOwner] = useState(to);
  const form = useSchemaForm(moveSchema, { toMemberId: to?.id ?? '', note: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'toMemberId' });
  const loss = from.points > 0 ? ` ${lossText(from.member, from.points)}` : '';

  function pick(member?: DeskMember) {
    setOwner(member);
    field.onChange(member?.id ?? '');
  }

  return (
    <FormDialog
      title="Move this check?"
      form={form}
      submitLabel="Move check"
      onSubmit={(body) => move({ params: { id: from.id }, body }).unwrap()}
      onClose={onClose}
    >
      {owner ? (
        <>
          <Text>{`${owner.name} gets its points and its spend.${loss}`}</Text>
          {fieldState.error && <FieldError message={fieldState.error.message} />}
          {!to && (
            <Button
              label="Choose someone else"
              variant="link"
              size="sm"
              className="-my-3 self-start"
              onPress={pick}
            />
          )}
          <ReasonField control={form.control} />
        </>
      ) : (
        <OwnerPicker
          holderId={from.member.id}
          error={fieldState.error && 'Find the member, and tap their name.'}
          onPick={pick}
        />
      )}
    </FormDialog>
  );
}
