import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns every key and value of AsyncStorage as one string. */
export async function readStoredText(): Promise<string> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().join('\n');
}
