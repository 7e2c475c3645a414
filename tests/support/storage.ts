import AsyncStorage from '@react-native-async-storage/async-storage';

/** Rejects every write as full storage does. Returns the function that accepts writes again. */
export function fillStorage() {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const implementation = setItem.getMockImplementation();
  setItem.mockImplementation(() => Promise.reject(new Error('database or disk is full')));
  return () => void setItem.mockImplementation(implementation);
}
