/** The subset of AsyncStorage that holds settings, quota and entitlement. It holds no content. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
