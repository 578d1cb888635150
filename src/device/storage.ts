import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './Device';

export const storage: KeyValueStorage = AsyncStorage;
