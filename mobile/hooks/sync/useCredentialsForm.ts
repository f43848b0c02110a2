import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Credentials, SignInFailure } from '@/services/session/authenticationTypes';

const credentialsSchema = z.object({
  factoryCode: z.string().trim().min(1),
  userId: z.string().trim().min(1),
  password: z.string().min(1),
});

interface CredentialsForm {
  form: UseFormReturn<Credentials>;
  /** Why the last submission was refused. */
  failure: SignInFailure | null;
  isSubmitting: boolean;
  submitForm: () => void;
}

export function useCredentialsForm(
  defaultValues: Omit<Credentials, 'password'>,
  authenticate: (credentials: Credentials) => Promise<SignInFailure | null>,
): CredentialsForm {
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const form = useForm<Credentials>({
    defaultValues: { ...defaultValues, password: '' },
    resolver: zodResolver(credentialsSchema),
  });
  const { isSubmitting } = form.formState;

  function submitForm(): void {
    if (isSubmitting) return;
    setFailure(null);
    void form.handleSubmit(async (credentials) => setFailure(await authenticate(credentials)))();
  }

  return { form, failure, isSubmitting, submitForm };
}
