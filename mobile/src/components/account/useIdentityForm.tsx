import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { profileSchema } from '@dustline/core/schemas/user';
import { useRider } from '../../hooks/useSession';
import { Field } from '../kit/Field';

const identitySchema = profileSchema.pick({ displayName: true, vehicle: true });

interface IdentityForm {
  fields: ReactElement;
  changed: boolean;
  /**
   * Gives the values that the rider changed, since another phone may have changed the rest, or
   * nothing while the fields show what is wrong.
   */
  submit: () => Partial<z.infer<typeof identitySchema>> | undefined;
}

/** The name and vehicle that other riders see. */
export function useIdentityForm(): IdentityForm {
  const [before] = useState(useRider());
  const [displayName, setDisplayName] = useState(before.displayName);
  const [vehicle, setVehicle] = useState(before.vehicle ?? '');
  const [submitted, setSubmitted] = useState(false);
  const { data, error } = identitySchema.safeParse({ displayName, vehicle });
  const problems = submitted && error ? z.flattenError(error).fieldErrors : {};
  const renamed = displayName !== before.displayName;
  const vehicleChanged = vehicle !== (before.vehicle ?? '');
  return {
    fields: (
      <>
        <Field
          label="Display name"
          autoComplete="name"
          value={displayName}
          onChangeText={setDisplayName}
          error={problems.displayName?.[0]}
        />
        <Field
          label="Vehicle (optional)"
          placeholder="Ténéré 700"
          value={vehicle}
          onChangeText={setVehicle}
          error={problems.vehicle?.[0]}
        />
      </>
    ),
    changed: renamed || vehicleChanged,
    submit() {
      setSubmitted(true);
      return (
        data && {
          ...(renamed && { displayName: data.displayName }),
          ...(vehicleChanged && { vehicle: data.vehicle || null }),
        }
      );
    },
  };
}
