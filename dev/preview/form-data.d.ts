// The app's source is written for React Native's FormData, which also takes a file's uri.
interface FormData {
  append(name: string, value: Blob | { uri: string }): void;
}
