import { signUpSchema } from '@loyalty/domain/api/auth';
import { Screen } from '@/components/layout/Screen';
import { BirthdayField, FormError, PasswordField, TextField } from '@/components/shared/fields';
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
  const submit = submitWith(form, (body) => signUp({ body }).unwrap());

  return (
    <Screen
      title="Create an account"
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label="Create account"
            needsNetwork
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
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
        <TextField
          control={form.control}
          name="email"
          label="E-mail"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          hint="At least 8 characters."
          autoComplete="new-password"
        />
        <BirthdayField
          control={form.control}
          name="birthday"
          hint="For birthday perks. Only a manager can change it later."
        />
        <TextField
          control={form.control}
          name="referralCode"
          label="Referral code (optional)"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      </Card>
    </Screen>
  );
}
