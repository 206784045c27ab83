import type { PhotoPurpose } from '@logbook/client/photos/pendingPhoto';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { create } from 'zustand';
import type { AnyPhoto } from './PhotoFill';

/** Values on their way back to the form at a path. An address can't carry a photo. */
export const recoveredForm = create<{ path: string; values: object } | null>(() => null);

/**
 * Refills a form that was open when the app was killed behind the camera. Returns how to describe
 * the form as it is at the moment, for the next time.
 */
export function useRecoveredForm<Values extends { photo: AnyPhoto | null }>(
  form: UseFormReturn<Values>,
): () => PhotoPurpose {
  const path = usePathname();
  useEffect(() => {
    const recovered = recoveredForm.getState();
    if (recovered?.path !== path) return;
    recoveredForm.setState(null, true);
    form.reset({ ...form.getValues(), ...recovered.values }, { keepDefaultValues: true });
  }, [form, path]);
  return () => ({ kind: 'form', path, values: { ...form.getValues(), photo: undefined } });
}
