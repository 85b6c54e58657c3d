import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { profileFormSchema, type ProfileNames } from '../../domain/user/user';
import { useAppSelector } from '../store/hooks';
import { selectAccount, selectUser } from '../store/slices/sessionSlice';

export type ProfileForm = UseFormReturn<z.input<typeof profileFormSchema>, unknown, ProfileNames>;

export function useProfileForm(): ProfileForm {
  const user = useAppSelector(selectUser);
  const account = useAppSelector(selectAccount);
  const appleName = useAppSelector(state => state.session.appleName);
  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      displayName: user?.displayName ?? account?.suggestedName ?? appleName,
      boatName: user?.boatName ?? '',
    },
  });
}
