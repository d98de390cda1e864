import type { Member } from '@loyalty/domain/api/member';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/button';
import { useSignOut } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { selectDrafts } from '@/store/drafts';
import { ChangePasswordDialog } from './ChangePasswordDialog';
import { DeleteAccountDialog } from './DeleteAccountDialog';

/** Signing out works even when the member has not loaded. */
export function SignInSettings({ member }: { member?: Member }) {
  const signOut = useSignOut();
  const hasDrafts = useAppSelector(selectDrafts).length > 0;
  const [dialog, setDialog] = useState<'password' | 'signOut' | 'deletion'>();
  const [isPasswordNew, setIsPasswordNew] = useState(false);
  const close = () => setDialog(undefined);

  return (
    <>
      {isPasswordNew && (
        <Notice tone="success" message="Password changed. Your other devices are signed out." />
      )}
      {member?.hasPassword && (
        <Button
          label="Change password"
          variant="outline"
          needsNetwork
          onPress={() => {
            setIsPasswordNew(false);
            setDialog('password');
          }}
        />
      )}
      <Button
        label="Sign out"
        variant="outline"
        onPress={hasDrafts ? () => setDialog('signOut') : signOut}
      />
      {member && (
        <Button
          label="Delete account"
          variant="link"
          destructive
          needsNetwork
          onPress={() => setDialog('deletion')}
        />
      )}

      {dialog === 'password' && (
        <ChangePasswordDialog onChanged={() => setIsPasswordNew(true)} onClose={close} />
      )}
      {dialog === 'deletion' && member && <DeleteAccountDialog member={member} onClose={close} />}
      <ConfirmDialog
        isOpen={dialog === 'signOut'}
        title="Sign out?"
        message="Receipts that you have not sent yet will be erased from this device."
        confirmLabel="Sign out"
        destructive
        needsNetwork={false}
        onConfirm={signOut}
        onClose={close}
      />
    </>
  );
}
