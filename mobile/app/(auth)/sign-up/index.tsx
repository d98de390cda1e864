import { signUpSchema } from '@loyalty/domain/api/auth';
import { AppleSignIn } from '@/components/auth/AppleSignIn';
import { EmailField, NewPasswordField } from '@/components/auth/credential-fields';
import { BIRTHDAY_HINT } from '@/components/auth/hints';
import { ReferralCodeField } from '@/components/auth/ReferralCodeField';
import { Screen } from '@/components/layout/Screen';
import { BirthdayField, FormError, TextField } from '@/components/shared/fields';
import { LeaveGuard } from '@/components/shared/LeaveGuard';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { submitWith, useSchemaForm } from '@/hooks/useSchemaForm';
import { useSignUpMutation } from '@/services/session';

export default function SignUpScreen() {
  const [signUp] = useSignUpMutation();
  const form = useSchemaForm(signUpSchema, {
    name: '',
    email: '',
    password: '',
    birthday: {},
    referralCode: '',
  });
  const { isDirty, isSubmitting } = form.formState;
  const submit = submitWith(form, (body) => signUp({ body }).unwrap());

  return (
    <Screen
      title="Create an account"
      footer={
        <>
          <FormError control={form.control} />
          <Button label="Create account" needsNetwork isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <AppleSignIn />
      <Card className="gap-4">
        <TextField
          control={form.control}
          name="name"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField control={form.control} name="password" label="Password" />
        <BirthdayField control={form.control} name="birthday" hint={BIRTHDAY_HINT} />
        <ReferralCodeField
          control={form.control}
          name="referralCode"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      </Card>
      <LeaveGuard title="Leave without an account?" isActive={isDirty && !isSubmitting} />
    </Screen>
  );
}
