import { codeEntrySchema, type Verification } from '@loyalty/domain/api/redemption';
import { CODE_LENGTH } from '@loyalty/domain/ladder';
import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { CodeScanner } from '@/components/redemption/CodeScanner';
import { VerifiedCode } from '@/components/redemption/VerifiedCode';
import { FormError, TextField } from '@/components/shared/fields';
import { FailureNotice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/button';
import { submitWith, useSchemaForm } from '@/hooks/useSchemaForm';
import { failureOf } from '@/services/failure';
import { haptics } from '@/services/haptics';
import { useMarkCodeUsedMutation, useVerifyCodeMutation } from '@/services/redemption';

const TITLE = 'Verify code';

function CodeEntry({ onFound }: { onFound: (code: Verification) => void }) {
  const [verify] = useVerifyCodeMutation();
  const form = useSchemaForm(codeEntrySchema, { code: '' });
  const submit = submitWith(form, async (body) => {
    const found = await verify({ body }).unwrap();
    if (found.status === 'issued') haptics.tap();
    else haptics.warning();
    onFound(found);
  });

  /** Looks a code up as soon as it is whole, and once only, however long the camera sees it. */
  function enter(code: string) {
    if (code === form.getValues('code')) return;
    form.setValue('code', code);
    form.clearErrors();
    if (code.replace(/\W/g, '').length === CODE_LENGTH) void submit();
  }

  const footer = (
    <>
      <FormError control={form.control} />
      <TextField
        control={form.control}
        name="code"
        label="Code"
        placeholder="Or type its six characters"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={enter}
        onSubmitEditing={submit}
      />
      <Button
        label="Check code"
        needsNetwork
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <CodeScanner onCode={enter} />
    </Screen>
  );
}

function CodeResult({ found, onNext }: { found: Verification; onNext: () => void }) {
  const [verify, rechecking] = useVerifyCodeMutation();
  const [markUsed, marking] = useMarkCodeUsedMutation();
  const code = marking.data ?? rechecking.data ?? found;

  async function use() {
    const { error } = await markUsed({ params: { id: code.id } });
    if (!error) return haptics.success();
    haptics.warning();
    // It closed since the look-up: show how, and by whom.
    if (failureOf(error).status === 409) await verify({ body: { code: code.code } });
  }

  const footer =
    code.status === 'issued' ? (
      <>
        <FailureNotice error={marking.error} />
        <Button label="Not now" variant="outline" onPress={onNext} />
        <Button
          label="Mark used"
          icon="check"
          size="lg"
          needsNetwork
          isLoading={marking.isLoading}
          onPress={use}
        />
      </>
    ) : (
      <Button label="Next code" variant="outline" size="lg" onPress={onNext} />
    );
  return (
    <Screen title={TITLE} footer={footer}>
      <VerifiedCode code={code} wasJustUsed={marking.isSuccess} />
    </Screen>
  );
}

export default function VerifyScreen() {
  const [found, setFound] = useState<Verification>();
  if (!found) return <CodeEntry onFound={setFound} />;
  return <CodeResult found={found} onNext={() => setFound(undefined)} />;
}
