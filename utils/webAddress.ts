export const isWebAddress = (text: string): boolean => /^https?:\/\/[^\s/]\S*$/i.test(text);
