import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { normalizeDigits, targetSchema, type Target } from '@topstitch/domain';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useServices } from '@/hooks/useServices';

const targetFormSchema = z.object({
  pieces: z
    .string()
    .trim()
    .overwrite(normalizeDigits)
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(targetSchema.shape.pieces.positive()),
});

interface TargetForm {
  text: string;
  setText: (text: string) => void;
  /** The first digits replace the current target. */
  appendDigits: (digits: string) => void;
  isInvalid: boolean;
  isSaving: boolean;
  saveError: Error | null;
  saveTarget: () => void;
  removeTarget: () => void;
}

/** `currentTarget.pieces` is 0 when the line has no target. */
export function useTargetForm(
  currentTarget: Target,
  onSaved: (target: Target) => void,
): TargetForm {
  const { dashboardApi } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(targetFormSchema),
    defaultValues: { pieces: String(currentTarget.pieces || '') },
  });
  const { field, fieldState } = useController({ control, name: 'pieces' });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (pieces: number) => dashboardApi.saveTarget({ ...currentTarget, pieces }),
    onSuccess: onSaved,
    gcTime: 0,
  });
  const [isEdited, setIsEdited] = useState(false);

  function setText(text: string): void {
    setIsEdited(true);
    field.onChange(text);
  }

  return {
    text: field.value,
    setText,
    appendDigits: (digits) => setText(isEdited ? field.value + digits : digits),
    isInvalid: fieldState.invalid,
    isSaving: isPending,
    saveError: error,
    saveTarget: () => void handleSubmit(({ pieces }) => mutate(pieces))(),
    removeTarget: () => mutate(0),
  };
}
