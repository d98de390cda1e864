import { reasonSchema, type DeskClaim, type DeskMember } from '@loyalty/domain/api/desk';
import { useState } from 'react';
import { FormDialog } from '@/components/shared/FormDialog';
import { QueryState } from '@/components/shared/QueryState';
import { Button } from '@/components/ui/button';
import { Modal } from '@/components/ui/modal';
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

type Closable = { onClose: () => void };

function OwnerPicker({
  from,
  onPick,
  onClose,
}: Moving & Closable & { onPick: (owner: DeskMember) => void }) {
  const [search, setSearch] = useState('');
  const found = useDeskMembersInfiniteQuery({ query: { search, limit: 8 } }, { skip: !search });
  const others = found.currentData?.pages[0]?.items.filter(({ id }) => id !== from.member.id) ?? [];
  return (
    <Modal
      isOpen
      title="Whose check is it?"
      onClose={onClose}
      footer={<Button label="Cancel" variant="outline" className="grow" onPress={onClose} />}
    >
      <MemberSearchBox onSearch={setSearch} />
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
    </Modal>
  );
}

function MoveForm({ from, to, onClose }: Required<Moving> & Closable) {
  const [move] = useMoveCheckMutation();
  const form = useSchemaForm(reasonSchema, { note: '' });
  const loss = from.points > 0 ? ` ${lossText(from.member, from.points)}` : '';
  return (
    <FormDialog
      title="Move this check?"
      form={form}
      submitLabel="Move check"
      onSubmit={({ note }) =>
        move({ params: { id: from.id }, body: { toMemberId: to.id, note } }).unwrap()
      }
      onClose={onClose}
    >
      <Text>{`${to.name} gets its points and its spend.${loss}`}</Text>
      <ReasonField control={form.control} />
    </FormDialog>
  );
}

export function MoveDialog({ from, to, onClose }: Moving & Closable) {
  const [owner, setOwner] = useState(to);
  return owner ? (
    <MoveForm from={from} to={owner} onClose={onClose} />
  ) : (
    <OwnerPicker from={from} onPick={setOwner} onClose={onClose} />
  );
}
