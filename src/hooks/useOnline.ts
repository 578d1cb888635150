import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useOnline(): boolean {
  return useStore(useServices().session, state => state.online);
}
