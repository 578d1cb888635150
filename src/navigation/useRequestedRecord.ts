import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useUserScope } from '../context/UserContext';
import { useOpenRecord } from './useOpenRecord';

/** Shows the record that the company was opened for, such as a notification's subject. */
export function useRequestedRecord(): void {
  const { choice } = useUserScope();
  const opening = useStore(choice, state => state.opening);
  const openRecord = useOpenRecord();
  useEffect(() => {
    if (opening) {
      choice.setState({ opening: null });
      openRecord(opening);
    }
  }, [opening, choice, openRecord]);
}
