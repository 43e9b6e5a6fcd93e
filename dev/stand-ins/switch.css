/* A device applies a Switch's thumbColor in both states. react-native-web turns the thumb teal when it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
