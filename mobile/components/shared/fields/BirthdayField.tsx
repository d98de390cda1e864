import { MONTH_NAMES } from '@loyalty/domain/calendar';
import { useState } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { Modal } from '@/components/ui/modal';
import { PickerButton } from '@/components/ui/picker-button';
import { Text } from '@/components/ui/text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { NumberField } from './NumberField';

const MONTHS = MONTH_NAMES.map((label, index) => ({ value: index + 1, label }));

/** Fills `{ month, day }` under `name`. No year is asked for. */
export function BirthdayField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
}: Omit<FieldProps<Values, Output>, 'label'>) {
  const { field, fieldState } = useController({ control, name: `${name}.month` as Path<Values> });
  const [isPicking, setIsPicking] = useState(false);
  const close = () => setIsPicking(false);

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <FieldFrame label="Birthday month" error={fieldState.error?.message} className="flex-[3]">
          <PickerButton
            label="Birthday month"
            text={MONTH_NAMES[field.value - 1]}
            icon="expand-more"
            isInvalid={fieldState.invalid}
            onPress={() => setIsPicking(true)}
          />
        </FieldFrame>
        <NumberField
          control={control}
          name={`${name}.day` as Path<Values>}
          label="Day"
          maxLength={2}
          className="flex-[2]"
        />
      </View>
      {!!hint && (
        <Text size="sm" tone="muted">
          {hint}
        </Text>
      )}
      <Modal
        isOpen={isPicking}
        title="Birthday month"
        onClose={close}
        footer={<Button label="Cancel" variant="outline" className="grow" onPress={close} />}
      >
        <Chips
          label="Month"
          options={MONTHS}
          value={field.value}
          chipClassName="grow basis-[45%]"
          onChange={(month) => {
            field.onChange(month);
            close();
          }}
        />
      </Modal>
    </View>
  );
}
