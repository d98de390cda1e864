import { passwordChangeSchema } from '@loyalty/domain/api/account';
import { NewPasswordField } from '@/components/auth/credential-fields';
import { PasswordField } from '@/components/shared/fields';
import { FormDialog } from '@/components/shared/FormDialog';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useChangePasswordMutation } from '@/services/account';

interface ChangePasswordDialogProps {
  onChanged: () => void;
  onClose: () => void;
}

export function ChangePasswordDialog({ onChanged, onClose }: ChangePasswordDialogProps) {
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  return (
    <FormDialog
      title="Change password"
      form={form}
      onSubmit={(body) => changePassword({ body }).unwrap().then(onChanged)}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" label="New password" />
    </FormDialog>
  );
}
