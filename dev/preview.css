/* react-native-web ignores thumbColor while a Switch is on. This shows the white thumb that a phone draws. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
