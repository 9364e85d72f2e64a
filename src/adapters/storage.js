/** The storage adapter over AsyncStorage. */
import AsyncStorage from "@react-native-async-storage/async-storage";

export function createDeviceStorage() {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
  };
}
