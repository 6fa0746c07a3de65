import { useEffect, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import { themedStyles, useColors } from '@/contexts/ThemeContext';
import { useIsTyping } from '@/contexts/typing';
import { fonts, radius, space, TOUCH_TARGET } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { enlarged, MOST_TEXT_SCALE } from './textScale';

const LONGEST_QUERY = 80;

interface SearchBarProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  testID?: string;
}

export function SearchBar({
  label,
  value,
  onChange,
  onFocus,
  ...rest
}: SearchBarProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  useEffect(() => {
    if (!focused) return;
    useIsTyping.setState(true);
    return () => useIsTyping.setState(false);
  }, [focused]);
  return (
    <Row style={[styles.bar, focused && styles.focused]}>
      <Icon name="search" size={20} color="hint" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        placeholderTextColor={useColors().hint}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LONGEST_QUERY}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        returnKeyType="search"
        style={enlarged(styles.input)}
        {...rest}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Erase search text"
          color="hint"
          size={20}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0px 0px 0px 1px ${colors.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
