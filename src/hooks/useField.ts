import type { ParseResult } from '@pipit/domain/types/common';
import {
  formatPhoneNumber,
  parsePhoneNumber,
} from '@pipit/domain/input/phoneNumber';
import { useState } from 'react';
import { getPhoneRegionCode } from '../format/locale';

export interface FieldInputProps {
  value: string;
  errorMessage?: string;
  onChangeText: (text: string) => void;
}

export interface FormField<Value> {
  /** Undefined while the text is invalid. */
  parsedValue?: Value;
  hasChanged: boolean;
  /** Shows the error, if any, until the text is valid. Returns parsedValue. */
  validateInput: () => Value | undefined;
  inputProps: FieldInputProps;
}

/** Holds the text of a field whose rules are declared by a parser in @pipit/domain/input. */
export function useField<Value>(
  parseInput: (input: string) => ParseResult<Value>,
  initialText: string = '',
): FormField<Value> {
  const [text, setText] = useState(initialText);
  const [isValidated, setIsValidated] = useState(false);
  const result = parseInput(text);
  const parsedValue = result.isValid ? result.value : undefined;
  return {
    parsedValue,
    hasChanged: text !== initialText,
    validateInput() {
      setIsValidated(true);
      return parsedValue;
    },
    inputProps: {
      value: text,
      errorMessage: isValidated && !result.isValid ? result.message : undefined,
      onChangeText: setText,
    },
  };
}

export function usePhoneNumberField(
  initialPhoneE164?: string | null,
): FormField<string> {
  const [regionCode] = useState(getPhoneRegionCode);
  return useField(
    input => parsePhoneNumber(input, regionCode),
    initialPhoneE164 ? formatPhoneNumber(initialPhoneE164) : '',
  );
}
