import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled, { css, useTheme } from 'styled-components/native';
import { AppText, FieldLabel } from '../../../components/AppText';
import { Row } from '../../../components/layout';
import { countCodePoints, limitText } from '../../../domain/textLimits';
import { useFormViewport } from './FormScrollView';
import { useThrottledDraft } from './useThrottledDraft';

const MIN_MULTILINE_HEIGHT = 96;
const MAX_FONT_SCALE = 1.5;

/** The label line and its gap, at the largest font scale. */
const HEADER_HEIGHT = 34;

interface TextFieldProps {
  label: string;
  placeholder: string;
  initialText: string;
  /** In code points. TextInput's own maxLength counts UTF-16 units, and so an emoji twice. */
  maxLength: number;
  /** Accepts line breaks. A field without them still wraps, so that all of its text is visible. */
  isMultiline?: boolean;
  /** See useThrottledDraft. */
  onCommit(text: string): void;
}

/** A labelled field that grows with its text and saves as it is typed. Needs a FormScrollView ancestor. */
export function TextField({
  label,
  placeholder,
  initialText,
  maxLength,
  isMultiline = false,
  onCommit,
}: TextFieldProps): ReactElement {
  const { colors, isDark, minTouchSize, spacing } = useTheme();
  const { maxFieldHeight, setFocusedField } = useFormViewport();
  const { text, changeText, flushText } = useThrottledDraft(
    initialText,
    onCommit,
  );
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(text);
  const minHeight = isMultiline ? MIN_MULTILINE_HEIGHT : minTouchSize;
  const maxHeight = isFocused ? maxFieldHeight - HEADER_HEIGHT : Infinity;
  const heightStyle = Number.isFinite(maxHeight)
    ? { minHeight: Math.min(minHeight, maxHeight), maxHeight }
    : { minHeight };

  function handleFocus(): void {
    setIsFocused(true);
    setFocusedField(fieldRef.current);
  }

  function handleBlur(): void {
    setIsFocused(false);
    setFocusedField(field => (field === fieldRef.current ? null : field));
    flushText();
  }

  return (
    <View ref={fieldRef} collapsable={false} style={{ gap: spacing.sm }}>
      <HeaderRow>
        <FieldLabel aria-hidden>{label}</FieldLabel>
        <AppText
          $variant="footnote"
          $color={length >= maxLength ? 'amber' : 'secondaryText'}
          aria-label={`${length} of ${maxLength} characters`}
        >
          {length} / {maxLength}
        </AppText>
      </HeaderRow>
      <InputFrame $isFocused={isFocused} style={heightStyle}>
        <SizingText aria-hidden maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {`${text || placeholder} `}
        </SizingText>
        <Input
          aria-label={label}
          value={text}
          placeholder={placeholder}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          returnKeyType={isMultiline ? 'default' : 'done'}
          submitBehavior={isMultiline ? 'newline' : 'blurAndSubmit'}
          textAlignVertical="top"
          onChangeText={nextText =>
            changeText(limitText(nextText, maxLength, text))
          }
          onFocus={handleFocus}
          onBlur={handleBlur}
        />
      </InputFrame>
    </View>
  );
}

const HeaderRow = styled(Row)`
  justify-content: space-between;
`;

const InputFrame = styled.View<{ $isFocused: boolean }>(
  ({ theme, $isFocused }) => `
    overflow: hidden;
    border-width: ${theme.outlineWidth}px;
    border-radius: ${theme.radii.medium}px;
    border-color: ${theme.colors[$isFocused ? 'accent' : 'surface']};
    background-color: ${theme.colors.surface};
  `,
);

const textStyle = css(
  ({ theme }) => `
    padding: ${theme.spacing.md}px;
    font-family: '${theme.fonts.regular}';
    font-size: ${theme.typography.body.size}px;
    color: ${theme.colors.text};
  `,
);

/**
 * An invisible copy of the text that gives the frame its height. The input's
 * onContentSizeChange cannot: iOS sends it only after the height has changed.
 */
const SizingText = styled.Text`
  ${textStyle}
  opacity: 0;
`;

/** The frame's border shows the focus, in place of the default outline. */
const Input = styled.TextInput`
  ${textStyle}
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  outline-width: 0px;
  outline-style: solid;
`;
