import { createContext } from 'react';
import type { Profile } from '../domain/account/profile';
import { useRequired } from './useRequired';

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  return useRequired(ProfileContext, 'a profile');
}
