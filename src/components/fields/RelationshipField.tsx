import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldInputProps } from '../../hooks/useField';
import { Chip } from './Chip';
import { Field } from './Field';
import { TextField } from './TextField';

const PRESET_RELATIONSHIPS = ['Mom', 'Dad', 'Grandparent'];

export function RelationshipField({
  label,
  value,
  errorMessage,
  onChangeText,
}: FieldInputProps & { label: string }): ReactNode {
  const [isCustom, setIsCustom] = useState(
    value !== '' && !PRESET_RELATIONSHIPS.includes(value),
  );

  function selectRelationship(relationship: string): void {
    setIsCustom(relationship === '');
    onChangeText(relationship);
  }

  return (
    <Field
      label={label}
      errorMessage={errorMessage && !isCustom ? 'Choose one.' : undefined}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {PRESET_RELATIONSHIPS.map(preset => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            isSelected={!isCustom && value === preset}
            onPress={() => selectRelationship(preset)}
          />
        ))}
        <Chip
          role="radio"
          label="Other"
          isSelected={isCustom}
          onPress={() => !isCustom && selectRelationship('')}
        />
      </View>
      {isCustom && (
        <TextField
          label="Relationship"
          isLabelHidden
          placeholder="Aunt, Nanny, Stepdad…"
          autoCapitalize="words"
          autoFocus
          value={value}
          errorMessage={errorMessage}
          onChangeText={onChangeText}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
