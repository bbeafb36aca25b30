import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { personKey, personQuery } from '@/store/queries';
import { useUser } from '@/store/UserScope';
import { api } from '@/utils/supabase';

async function readProfile(user) {
  const [profile] = await api.run((db) => db.from('profiles').select().eq('id', user.id));
  return profile ?? api.invoke('start-account');
}

/** The signed-in person's profile. Reading it for the first time starts their account. */
export function useProfile() {
  const user = useUser();
  return useQuery(personQuery(['profile'], { queryFn: () => readProfile(user) }));
}

export function useSaveProfile() {
  const user = useUser();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (fields) => api.run((db) => db.from('profiles').update(fields).eq('id', user.id).select().single()),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: personKey('profile') }),
  });
}
