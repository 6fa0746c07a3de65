/** Importing react-native-maps blanks a web page. With no key there, this is never shown. */
export const GoogleMap = (): null => null;
